export const pdf = {
  download: 'Download PDF',
  pageNumber: 'Page %{number} of %{total}',
  failedTitle: 'The PDF could not be made',
  failedMessage: 'Check that your phone has some free space, then try again.',
};

import { Directory, File, Paths } from 'expo-file-system';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export function deleteSharedFiles() {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

/** Deletes the previous shared file, which had to stay while another app might be reading it. */
export function prepareSharedFile(fileName: string): File {
  deleteSharedFiles();
  getSharedDirectory().create();
  return new File(getSharedDirectory(), fileName);
}

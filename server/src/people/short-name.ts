/** Titles that are written without a full stop and are too long to pass as initials. */
const TITLE =
  /^(mrs|miss|prof|shri|shree|sri|smt|shrimati|kumari|pandit|late|श्री|श्रीमती|सुश्री|कुमारी|पंडित|डॉ|डा)$/i;
const INITIALS_OR_ABBREVIATION = /[.॰]|^[a-z]{1,2}$/i;

function getFirstWord(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** The first word of `name`, or all of it when that word is a title, initials or `otherName`'s too. */
export function getShortName(name: string, otherName: string): string {
  const firstWord = getFirstWord(name);
  const isGivenName = !TITLE.test(firstWord) && !INITIALS_OR_ABBREVIATION.test(firstWord);
  return isGivenName && firstWord !== getFirstWord(otherName) ? firstWord : name;
}

import { getFirstName } from './person';

test.each([
  ['Asha Verma', 'Asha'],
  ['Dr. Asha Verma', 'Asha'],
  ['SMT.ASHA VERMA', 'ASHA'],
  ['K. S. Ramesh', 'Ramesh'],
  ['Mohd Irfan', 'Irfan'],
  ['डॉ. आशा वर्मा', 'आशा'],
  ['आर. के. नारायण', 'नारायण'],
  ['A K', 'A K'],
])('the first name of %s is %s', (name, expectedFirstName) => {
  expect(getFirstName({ name })).toBe(expectedFirstName);
});

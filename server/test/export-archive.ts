import { strFromU8, unzipSync } from 'fflate';

/** The JSON files of an export by table name, and its photos. */
export function unzipExport(zip) {
  const tables = {};
  const photos = [];
  for (const [name, content] of Object.entries(unzipSync(zip))) {
    if (name.endsWith('.json')) tables[name.replace('.json', '')] = JSON.parse(strFromU8(content));
    else photos.push(Buffer.from(content));
  }
  return { tables, photos };
}

export async function downloadExport(user) {
  const { body } = await user.api
    .get('/export')
    .responseType('blob')
    .expect('Content-Type', 'application/zip')
    .expect(200);
  return unzipExport(body);
}

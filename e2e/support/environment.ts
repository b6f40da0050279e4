import which from 'which';

/** Not the port of `npm run dev`, so that the flows can run beside it. */
export const DEV_PORT = process.env.DEV_PORT ?? '8091';
export const APP_URL = `http://localhost:${DEV_PORT}`;
export const API_URL = `http://localhost:${Number(DEV_PORT) + 1}`;

const databaseServerUrl = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';
/** The flows keep their accounts out of the development database. */
export const DATABASE_URL = Object.assign(new URL(databaseServerUrl), {
  pathname: `tararekha_e2e_${DEV_PORT}`,
}).href;

export const BROWSER_OPTIONS = {
  executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
  args: ['--disable-gpu', '--disable-quic'],
};

import type { Phone } from './Phone';

/** The screens show the change after the app's next commit or launch. */
export async function executeSql(phone: Phone, statements: string[]): Promise<void> {
  await phone.page.evaluate(async (sqlStatements) => {
    for (const statement of ['begin', ...sqlStatements, 'commit']) {
      await window.previewDevice.platform.sqlConnection.execute(statement, []);
    }
  }, statements);
}

/** Adds copies of one photo's row, which share its files, then restarts the app. */
export async function duplicatePhoto(phone: Phone, copyCount: number): Promise<void> {
  const statements = [
    `CREATE TEMP TABLE copies AS SELECT photo.* FROM (SELECT * FROM photos LIMIT 1) AS photo,
      json_each('${JSON.stringify(Array(copyCount))}')`,
    'UPDATE copies SET id = hex(randomblob(16))',
    'INSERT INTO photos SELECT * FROM copies',
  ];
  await executeSql(phone, statements);
  await phone.launchApp();
}

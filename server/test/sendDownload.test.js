import { PassThrough } from 'node:stream';
import { expect, test } from 'vitest';
import { sendDownload } from '../src/sendDownload.js';

function startDownload() {
  const stream = new PassThrough();
  const connection = new PassThrough();
  const sending = sendDownload({ attachment: () => connection }, { fileName: 'a.zip', stream });
  return { stream, connection, sending };
}

test('a client that disconnects is no error', async () => {
  const { connection, sending } = startDownload();

  connection.destroy();

  await expect(sending).resolves.toBeUndefined();
});

test('a source that fails is an error', async () => {
  const { stream, sending } = startDownload();

  stream.destroy(new Error('The database is unreachable.'));

  await expect(sending).rejects.toThrow('unreachable');
});

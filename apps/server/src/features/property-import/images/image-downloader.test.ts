import { expect, onTestFinished, test } from 'vitest';
import { startImageServer } from '../../../../test/image-server.ts';
import { ImageDownloader } from './image-downloader.ts';

function downloadImage(url: string, allowedHosts: string[], limits = {}) {
  const downloader = new ImageDownloader(allowedHosts, { maxByteCount: 1000, timeoutMs: 5000, ...limits });
  onTestFinished(() => downloader.close());
  return downloader.download(url);
}

test.each(['127.0.0.1', 'localhost'])('refuses %s without sending a request', async (host) => {
  const server = await startImageServer((_request, response) => response.end('image'));

  await expect(downloadImage(`http://${host}:${server.port}/`, [])).rejects.toThrow(`--allow-host ${host}`);
  expect(server.requestedPaths).toEqual([]);
});

test.each(['127.0.0.1', 'localhost'])('downloads from %s when it is allowed', async (host) => {
  const server = await startImageServer((_request, response) => response.end('image'));

  expect(String(await downloadImage(`http://${host}:${server.port}/`, [host]))).toBe('image');
});

test('follows a redirect', async () => {
  const server = await startImageServer((request, response) =>
    request.url === '/old' ? response.writeHead(301, { location: '/new' }).end() : response.end('image'),
  );

  expect(String(await downloadImage(`${server.origin}/old`, ['127.0.0.1']))).toBe('image');
});

test('refuses a redirect to a private host that is not allowed', async () => {
  const target = await startImageServer((_request, response) => response.end('image'));
  const server = await startImageServer((_request, response) =>
    response.writeHead(302, { location: target.origin }).end(),
  );

  await expect(downloadImage(`http://localhost:${server.port}/`, ['localhost'])).rejects.toThrow(
    'private address',
  );
  expect(target.requestedPaths).toEqual([]);
});

test('stops a redirect loop', async () => {
  const server = await startImageServer((_request, response) =>
    response.writeHead(302, { location: '/' }).end(),
  );

  await expect(downloadImage(server.origin, ['127.0.0.1'])).rejects.toThrow('more than 5 redirects');
});

test('stops at the size limit without waiting for the end of the body', async () => {
  const server = await startImageServer((_request, response) => response.write(Buffer.alloc(1001)));

  await expect(downloadImage(server.origin, ['127.0.0.1'], { maxByteCount: 1000 })).rejects.toThrow(
    'larger than 1000 bytes',
  );
});

test('stops a stalled body at the time limit', async () => {
  const server = await startImageServer((_request, response) => response.write('start'));

  await expect(downloadImage(server.origin, ['127.0.0.1'], { timeoutMs: 50 })).rejects.toThrow(
    'longer than 50 ms',
  );
});

test.each(['photo.jpg', 'data:image/png;base64,AAAA'])(
  'refuses %s, which is not an HTTP(S) URL',
  async (url) => {
    await expect(downloadImage(url, [])).rejects.toThrow('not an HTTP(S) URL');
  },
);

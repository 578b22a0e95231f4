import { create, type AxiosRequestConfig } from 'axios';
import type { SpeedTestTransport } from '../src/services';

/** Speaks to a LibreSpeed backend, given the address of the folder that holds its empty.php and garbage.php. */
export function libreSpeedTransport(baseURL: string): SpeedTestTransport {
  const client = create({
    baseURL,
    responseType: 'arraybuffer',
    headers: { 'Accept-Encoding': 'identity', 'Cache-Control': 'no-store' },
    // Expo's fetch passes bytes as they are. XMLHttpRequest would recode them as base64 in JavaScript, and
    // that would be what the test timed. React Native's Request class is kept out of the way for the same reason.
    adapter: 'fetch',
    env: { Request: null, Response: null } as unknown as AxiosRequestConfig['env'],
  });

  const answerSize = async (request: AxiosRequestConfig): Promise<number> => {
    const { data } = await client.request<ArrayBuffer>({
      ...request,
      params: { ...request.params, r: Math.random() },
    });
    return data.byteLength;
  };

  return {
    serverLabel: new URL(baseURL).host,
    ping: (signal) => answerSize({ url: 'empty.php', signal }),
    download: (mebibytes, signal) =>
      answerSize({ url: 'garbage.php', params: { ckSize: mebibytes }, signal }),
    upload: (data, signal) =>
      answerSize({
        method: 'POST',
        url: 'empty.php',
        data,
        headers: { 'Content-Type': 'application/octet-stream' },
        signal,
      }),
  };
}

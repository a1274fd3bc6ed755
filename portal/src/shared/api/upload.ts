import { sendRequest, WRITE_TIMEOUT_MS } from './client';
import { NetworkError } from './errors';

/** Posts `form` like a call to `api`, but through XMLHttpRequest: `fetch` reports no progress. */
export async function uploadForm<Body>(
  path: string,
  form: FormData,
  onProgress: (fraction: number) => void,
): Promise<Body> {
  function sendWithProgress({ method, url }: Request, token: string): Promise<Response> {
    return new Promise((resolve, reject) => {
      const xhr = new XMLHttpRequest();
      xhr.open(method, url);
      xhr.setRequestHeader('Authorization', `Bearer ${token}`);
      xhr.timeout = WRITE_TIMEOUT_MS;
      xhr.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      xhr.onload = () => {
        const headers = { 'Content-Type': xhr.getResponseHeader('Content-Type') ?? '' };
        resolve(new Response(xhr.responseText, { status: xhr.status, headers }));
      };
      xhr.onerror = xhr.ontimeout = () =>
        reject(new NetworkError(`${method} ${url} got no response`));
      xhr.send(form);
    });
  }

  const response = await sendRequest(new Request(path, { method: 'POST' }), sendWithProgress);
  return (await response.json()) as Body;
}

import { once } from 'node:events';

/** Each fault gets the request and `send`, which puts it, with any changes, on the real network. */

export const isUpload = ({ method, url }) =>
  method === 'post' && url.endsWith('/photos');
export const isEdit = ({ method }) => method === 'patch';

export const only = (applies, fault) => (request, send) =>
  applies(request) ? fault(request, send) : send();

export const times = (count, applies, fault) =>
  only((request) => applies(request) && count-- > 0, fault);

export const cut = () => Promise.reject(new Error('Network Error'));

export const loseReply = (_request, send) => send().then(cut);

export const repeat = (_request, send) => send().then(() => send());

export const stall = ({ signal }) => once(signal, 'abort').then(cut);

/** Another server on loopback answers, as a Wi-Fi login page or a proxy would. */
export const answeredBy = (url) => (_request, send) => send({ url });

/** Holds requests, or with `afterServer` their replies, until `release` is called. */
export const createGate = ({ afterServer = false } = {}) => {
  let release;
  const opened = new Promise((resolve) => (release = resolve));
  const fault = (_request, send) =>
    afterServer
      ? send().then((reply) => opened.then(() => reply))
      : opened.then(() => send());
  return { fault, release };
};

import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';

const ignore = () => {};

/** The air between the phone and the server: a proxy that a test can watch and break. */
export async function startNetwork(serverUrl) {
  const connections = new Set();
  const network = {
    url: '',
    isUp: true,
    carriesSockets: true,
    /** Each as "METHOD /path". */
    calls: [],
    /** Says what happens to a call: 'lose_request', 'lose_reply', 'stall', 'spoil_token' or nothing. */
    fate: ignore,
    count: call => network.calls.filter(made => made === call).length,
    goDown() {
      network.isUp = false;
      connections.forEach(connection => connection.destroy());
    },
    close() {
      connections.forEach(connection => connection.destroy());
      proxy.close();
    },
    /** Takes a new address each time. */
    async open() {
      await once(proxy.listen(0, '127.0.0.1'), 'listening');
      network.url = `http://127.0.0.1:${proxy.address().port}`;
    },
  };

  const proxy = createServer((incoming, outgoing) => {
    const { method, url, headers, socket } = incoming;
    const call = `${method} ${url.split('?')[0]}`;
    network.calls.push(call);
    const fate = network.isUp ? network.fate(call, headers) : 'lose_request';
    if (fate === 'lose_request') {
      socket.destroy();
    } else if (fate !== 'stall') {
      const spoiled = fate === 'spoil_token' && {
        authorization: 'Bearer expired',
      };
      const onward = request(
        serverUrl + url,
        { method, headers: { ...headers, ...spoiled }, agent: false },
        reply => {
          if (fate === 'lose_reply') {
            reply.destroy();
            network.goDown();
          } else {
            reply
              .on('error', ignore)
              .pipe(outgoing.writeHead(reply.statusCode, reply.headers));
          }
        },
      );
      pipeline(incoming, onward.on('error', ignore), ignore);
    }
  });
  proxy.keepAliveTimeout = 0;
  proxy.on('connection', connection => connections.add(connection));
  proxy.on('upgrade', ({ url, headers }, socket) => {
    if (!network.isUp || !network.carriesSockets) {
      return socket.destroy();
    }
    const onward = connect(new URL(serverUrl).port, '127.0.0.1');
    const lines = Object.entries(headers).map(header => header.join(': '));
    onward.write([`GET ${url} HTTP/1.1`, ...lines, '\r\n'].join('\r\n'));
    pipeline(socket, onward, socket, ignore);
  });

  await network.open();
  return network;
}

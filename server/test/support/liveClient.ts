import {once} from 'node:events';
import {expect, onTestFinished} from 'vitest';
import {WebSocket, type ClientOptions} from 'ws';
import type {Client} from './client.ts';

export async function openSocket(url: string, options?: ClientOptions) {
  const socket = new WebSocket(`${url}/live`, options);
  onTestFinished(() => socket.terminate());
  const messages = [];
  socket.on('message', data => messages.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>(resolve => socket.on('close', resolve));
  await once(socket, 'open');

  function sendMessage(message: object) {
    socket.send(JSON.stringify(message));
  }

  /** Returns all messages since the last call. Frames are ordered, so the pong follows them. */
  async function takeMessages() {
    sendMessage({type: 'ping'});
    await expect.poll(() => messages.at(-1)).toEqual({type: 'pong'});
    return messages.splice(0).slice(0, -1);
  }

  async function takeMessageTypes() {
    return (await takeMessages()).map(message => message.type);
  }

  return {socket, closeCode, sendMessage, takeMessages, takeMessageTypes};
}

export async function connectLive(
  {url, token}: Client,
  options?: ClientOptions,
) {
  const live = await openSocket(url, options);
  live.sendMessage({type: 'auth', token});
  const [snapshot] = await live.takeMessages();
  return {...live, snapshot};
}

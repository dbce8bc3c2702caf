/**
 * The Firestore emulator queues every update for the listeners of a closed page until its heap is
 * full. This records the listeners of `context`, and returns a function that closes the context and
 * then removes them, as the SDK would have.
 */
export function trackFirestoreListeners(context) {
  const lastPostsBySessionId = new Map();
  const removalsByTargetId = new Map();
  let handshake;

  context.on('response', response => {
    const url = new URL(response.url());
    if (!url.pathname.endsWith('/Listen/channel')) {
      return;
    }
    const sessionId = url.searchParams.get('SID');
    const form = new URLSearchParams(response.request().postData() ?? '');
    if (!sessionId) {
      handshake = { url, form };
    } else if (form.has('count')) {
      lastPostsBySessionId.set(sessionId, { url, form });
    } else if (!lastPostsBySessionId.has(sessionId)) {
      lastPostsBySessionId.set(sessionId, handshake);
    }
    for (const { database, addTarget } of parseMessages(form).filter(
      message => message.addTarget,
    )) {
      removalsByTargetId.set(addTarget.targetId, { database, removeTarget: addTarget.targetId });
    }
  });

  return async () => {
    await context.close();
    for (const [sessionId, lastPost] of lastPostsBySessionId) {
      await sendMessages(sessionId, lastPost, [...removalsByTargetId.values()]);
    }
  };
}

function parseMessages(form) {
  return [...form]
    .filter(([name]) => name.endsWith('__data__'))
    .map(([, json]) => JSON.parse(json));
}

/** Continues a WebChannel after its last POST: `RID` counts requests and `ofs` counts messages. */
async function sendMessages(sessionId, { url, form }, messages) {
  const query = new URLSearchParams({
    VER: 8,
    SID: sessionId,
    RID: Number(url.searchParams.get('RID')) + 1,
  });
  const body = new URLSearchParams([
    ['count', messages.length],
    ['ofs', Number(form.get('ofs')) + Number(form.get('count'))],
    ...messages.map((message, index) => [`req${index}___data__`, JSON.stringify(message)]),
  ]);
  const response = await fetch(`${url.origin}${url.pathname}?${query}`, { method: 'POST', body });
  await response.text();
}

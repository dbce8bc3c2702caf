// The parts of firebase/app, auth, firestore and functions that src/api calls, held in memory.
// A query applies its `where` constraints and returns documents in insertion order.

const OPERATORS = {
  '==': (value, operand) => value === operand,
  '>=': (value, operand) => value >= operand,
  in: (value, operands) => operands.includes(value),
  'array-contains': (values, operand) => values.includes(operand),
};
const SERVER_METADATA = { fromCache: false };

const listeners = new Set();
let documents = new Map();
let responses = {};
let idCount = 0;

export function resetFirebase(documentsByPath, responsesByCallable) {
  documents = new Map(Object.entries(documentsByPath));
  responses = responsesByCallable;
}

export function getListenerCount() {
  return listeners.size;
}

export const createFirebase = () => ({ auth: { app: {} }, db: {}, functions: {} });
export const deleteApp = jest.fn(async () => {});
export const onIdTokenChanged = () => () => {};
export const signInWithCustomToken = async () => {};

export const httpsCallable = (_functions, name) => async () => {
  if (!(name in responses)) {
    throw new Error(`No response is defined for the callable ${name}`);
  }
  return { data: responses[name] };
};

export const doc = (_parent, ...segments) => ({ path: segments.join('/'), id: `id${idCount++}` });
export const collection = (_db, name) => ({ name, filters: [] });
export const where = (field, operator, operand) => [
  data => OPERATORS[operator](data[field], operand),
];
export const orderBy = () => [];
export const limit = () => [];
export const query = ({ name, filters }, ...constraints) => ({
  name,
  filters: [...filters, ...constraints.flat()],
});

export async function getDocsFromServer(source) {
  return { docs: listMatches(source) };
}

export async function updateDoc({ path }, changes) {
  documents.set(path, { ...documents.get(path), ...changes });
  listeners.forEach(listener => listener());
}

export function onSnapshot(source, _options, onNext) {
  let previousMatches = [];

  function emitQuerySnapshot() {
    const matches = listMatches(source);
    const changes = [
      ...previousMatches.map(() => ({ type: 'removed', oldIndex: 0 })),
      ...matches.map((match, newIndex) => ({ type: 'added', newIndex, doc: match })),
    ];
    previousMatches = matches;
    onNext({ metadata: SERVER_METADATA, docChanges: () => changes });
  }

  function emitDocumentSnapshot() {
    onNext({ metadata: SERVER_METADATA, data: () => documents.get(source.path) });
  }

  const listener = source.filters ? emitQuerySnapshot : emitDocumentSnapshot;
  listeners.add(listener);
  // The SDK never calls a listener synchronously.
  void Promise.resolve().then(() => listeners.has(listener) && listener());
  return () => listeners.delete(listener);
}

function listMatches({ name, filters }) {
  return [...documents]
    .filter(([path, data]) => path.startsWith(`${name}/`) && filters.every(filter => filter(data)))
    .map(([, data]) => ({ data: () => data }));
}

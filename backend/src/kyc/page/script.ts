/** Runs in the page. It talks only to its own URL and sends no message to the app. */
export const PAGE_SCRIPT = String.raw`
const token = location.hash.slice(1);
const messages = JSON.parse(document.getElementById('messages').textContent);
const form = document.querySelector('form');
const statusLine = document.querySelector('[role=status]');
const submitButton = form.querySelector('[type=submit]');
const { idNumber, birthDate } = form.elements;
const fieldsByProblem = {
  InvalidIdNumber: idNumber,
  IdNumberInUse: idNumber,
  BirthYearMismatch: idNumber,
  InvalidBirthDate: birthDate,
  Underage: birthDate,
};

function showProblem(problem) {
  const field = fieldsByProblem[problem];
  for (const alert of document.querySelectorAll('[role=alert]')) {
    const isTarget = problem && alert.id === (field ? field.id : 'page') + 'Problem';
    alert.textContent = isTarget ? messages.problems[problem] : '';
  }
  for (const input of [idNumber, birthDate]) {
    input.setAttribute('aria-invalid', String(input === field));
  }
}

function getFormText() {
  return { idNumber: idNumber.value, birthDate: birthDate.value };
}

function postRequest(body) {
  return fetch(location.pathname, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ token, ...body }),
  })
    .then(response => response.json())
    .catch(() => ({ problem: 'Failed' }));
}

let isSavingDraft = false;
let hasUnsavedText = false;

// One request at a time, so that older text never overwrites newer text.
async function saveDraft() {
  hasUnsavedText = true;
  if (isSavingDraft) {
    return;
  }
  isSavingDraft = true;
  while (hasUnsavedText && !form.hidden) {
    hasUnsavedText = false;
    const { problem } = await postRequest({ draft: getFormText() });
    // A submission also invalidates the token.
    if (problem === 'Expired' && !submitButton.disabled && !form.hidden) {
      showProblem(problem);
    }
  }
  isSavingDraft = false;
}

async function loadForm() {
  const { problem, photos, draft } = await postRequest({});
  showProblem(problem);
  statusLine.textContent = '';
  if (draft) {
    idNumber.value = draft.idNumber;
    birthDate.value = draft.birthDate;
  }
  if (photos) {
    for (const image of document.images) {
      image.src = photos[image.id];
    }
    form.hidden = false;
  }
}

const photoButtons = document.querySelectorAll('.photos button');
for (const button of photoButtons) {
  button.addEventListener('click', () => {
    const wasEnlarged = button.getAttribute('aria-pressed') === 'true';
    for (const other of photoButtons) {
      other.setAttribute('aria-pressed', String(other === button && !wasEnlarged));
    }
  });
}

// The numeric keypad has no slash.
birthDate.addEventListener('input', () => {
  birthDate.value = birthDate.value.replace(/^(\d{2}|\d{2}\/\d{2})(\d)$/, '$1/$2');
});

form.addEventListener('input', saveDraft);
window.addEventListener('online', saveDraft);

form.addEventListener('submit', async event => {
  event.preventDefault();
  submitButton.disabled = true;
  const { problem } = await postRequest({ details: getFormText() });
  showProblem(problem);
  submitButton.disabled = false;
  if (!problem) {
    form.hidden = true;
    statusLine.textContent = messages.submitted;
  }
});

loadForm();
`;

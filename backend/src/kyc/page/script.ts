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

async function postRequest(details) {
  const reply = await fetch(location.pathname, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ token, details }),
  })
    .then(response => response.json())
    .catch(() => ({ problem: 'Failed' }));
  showProblem(reply.problem);
  return reply;
}

async function loadPhotos() {
  const { photos } = await postRequest(null);
  statusLine.textContent = '';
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

form.addEventListener('submit', async event => {
  event.preventDefault();
  submitButton.disabled = true;
  const { problem } = await postRequest({ idNumber: idNumber.value, birthDate: birthDate.value });
  submitButton.disabled = false;
  if (!problem) {
    form.hidden = true;
    statusLine.textContent = messages.submitted;
  }
});

loadPhotos();
`;

const byId = (id) => document.getElementById(id);
const inputs = document.querySelectorAll('input');
const statusButtons = document.getElementsByName('status');

async function sendRequest(method, path, body) {
  // The page's own query names the sandbox.
  const response = await fetch(path + location.search, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(await response.text());
  return response.status === 204 ? null : response.json();
}

function showSwitches(switches) {
  for (const input of inputs) {
    input.checked = input.type === 'radio' ? switches[input.name] === input.value : switches[input.name];
  }
}

function showSubscription(subscription) {
  for (const button of statusButtons) button.ariaPressed = button.value === subscription?.status;
  byId('renew').disabled = byId('forget').disabled = !subscription;
  byId('subscription').textContent = subscription
    ? `Plan ${subscription.planId}, until ${new Date(subscription.expiresAt).toDateString()}. ` +
      `The welcome offer is ${subscription.introUsed ? 'used up' : 'still open'}.` +
      (subscription.unfinishedSince
        ? ' The app has not finished the purchase, which is refunded after three days.'
        : '')
    : 'This store account has never subscribed.';
}

function showPendingOrder(order) {
  byId('approve').disabled = byId('decline').disabled = !order;
  byId('pending').textContent = order ? `Plan ${order.planId} is waiting for approval.` : 'Nothing is waiting.';
}

function showMail(messages) {
  const element = (tag, textContent) => Object.assign(document.createElement(tag), { textContent });
  const parts = messages
    .toReversed()
    .flatMap(({ to, subject, text }) => [element('h3', subject), element('small', `To ${to}`), element('p', text)]);
  byId('mail').replaceChildren(...(parts.length > 0 ? parts : [element('p', 'Nothing has been sent.')]));
}

async function refreshPage(change) {
  try {
    await change;
    showSwitches(await sendRequest('GET', '/control/switches'));
    showSubscription(await sendRequest('GET', '/control/subscription'));
    showPendingOrder(await sendRequest('GET', '/control/pending-order'));
    showMail(await sendRequest('GET', '/mail'));
    byId('problem').hidden = true;
  } catch {
    byId('problem').hidden = false;
  }
}

for (const input of inputs) {
  const value = () => (input.type === 'radio' ? input.value : input.checked);
  input.onchange = () => refreshPage(sendRequest('PATCH', '/control/switches', { [input.name]: value() }));
}
for (const button of statusButtons) {
  button.onclick = () => refreshPage(sendRequest('PUT', '/control/subscription', { status: button.value }));
}
byId('renew').onclick = () => refreshPage(sendRequest('POST', '/control/subscription/renew'));
byId('forget').onclick = () => refreshPage(sendRequest('DELETE', '/control/subscription'));
byId('approve').onclick = () => refreshPage(sendRequest('POST', '/control/pending-order', { isApproved: true }));
byId('decline').onclick = () => refreshPage(sendRequest('POST', '/control/pending-order', { isApproved: false }));
window.onfocus = () => refreshPage();
await refreshPage();

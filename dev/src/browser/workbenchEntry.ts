function addPhone(phoneId: string): void {
  const frame = document.createElement('iframe');
  frame.title = `Phone ${phoneId}`;
  frame.src = `phone.html?phone=${phoneId}`;
  const panel = document.createElement('aside');
  panel.ariaLabel = `Simulator of phone ${phoneId}`;
  document.querySelector('main')!.append(frame, panel);
}

const secondPhoneButton = document.getElementById('second-phone')!;
secondPhoneButton.addEventListener('click', () => {
  addPhone('2');
  secondPhoneButton.remove();
});

const screenSizeSelect = document.querySelector<HTMLSelectElement>('#screen-size')!;
screenSizeSelect.addEventListener('change', () => {
  document.body.dataset.screenSize = screenSizeSelect.value;
});

addPhone('1');

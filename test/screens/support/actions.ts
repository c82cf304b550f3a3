import { fireEvent, screen } from 'expo-router/testing-library';
import { wait } from './launch';

/** Taps a control, and lets the server answer. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

export async function search(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await wait();
}

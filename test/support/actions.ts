import { act, fireEvent, screen, within } from '@testing-library/react-native';
import moment from 'moment';
import { AppState, DeviceEventEmitter, Keyboard, Modal } from 'react-native';

import { getFocusedLabel } from './fakeKeyboard';
import { reportLayouts } from './layout';
import { getButton, getInput, getRadio, getSwitch, type Element, type Name } from './queries';

/** Longer than the pause after which the calculator validates, announces and counts a result. */
const DEBOUNCE_MS = 1000;
/** Together these outlast a sheet's animation, and stay below the typing pause. */
const TRANSITION_STEP_MS = 100;
const TRANSITION_STEP_COUNT = 5;

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances in steps, because React renders only between them and a render can start a timer. */
export async function waitForTransitions(): Promise<void> {
  for (let step = 0; step < TRANSITION_STEP_COUNT; step++) {
    reportLayouts();
    await advanceTime(TRANSITION_STEP_MS);
  }
}

export function waitForDebounce(): Promise<void> {
  return advanceTime(DEBOUNCE_MS);
}

export async function pressElement(element: Element): Promise<void> {
  fireEvent.press(element);
  await waitForTransitions();
}

export function pressButton(name: Name): Promise<void> {
  return pressElement(getButton(name));
}

/** The second press arrives before any promise of the first has settled. */
export function pressButtonTwice(name: Name): Promise<void> {
  const button = getButton(name);
  fireEvent.press(button);
  return pressElement(button);
}

export function pressDialogButton(name: Name): Promise<void> {
  return pressElement(within(screen.UNSAFE_getByType(Modal)).getByRole('button', { name }));
}

export function selectRadio(name: Name): Promise<void> {
  return pressElement(getRadio(name));
}

export function toggleSwitch(name: Name): Promise<void> {
  return pressElement(getSwitch(name));
}

export function openTab(name: string): Promise<void> {
  return pressElement(screen.getByRole(/button|tab/, { name }));
}

/** Focuses the input and replaces its text. The keyboard stays open and no time passes. */
export function typeText(label: string, text: string): void {
  act(() => getInput(label).parent?.instance.focus());
  fireEvent.changeText(getInput(label), text);
}

/** Types without a tap, so it throws unless the app has focused an input. */
export function typeIntoFocusedInput(text: string): void {
  const label = getFocusedLabel();
  if (label === undefined) throw new Error(`No input has focus to receive "${text}".`);
  fireEvent.changeText(getInput(label), text);
}

export function closeKeyboard(): void {
  act(() => Keyboard.dismiss());
}

const INPUT_LABELS = {
  age: 'Age',
  creatinine: 'Serum creatinine',
  cystatin: 'Cystatin C',
  weight: 'Weight',
  height: 'Height',
  feet: 'Height, feet',
  inches: 'Height, inches',
  label: 'Label',
  birthYear: 'Birth year',
  notes: 'Notes',
};

export type FormValues = { [Key in keyof typeof INPUT_LABELS]?: string } & {
  sex?: 'Female' | 'Male';
};

/** Enters `values` in the calculator or the individual's form, then closes the keyboard. */
export function fillForm({ sex, ...texts }: FormValues): void {
  if (sex) fireEvent.press(getRadio(sex));
  for (const [key, text] of Object.entries(texts)) {
    typeText(INPUT_LABELS[key as keyof typeof INPUT_LABELS], text);
  }
  closeKeyboard();
}

/** Opens the calendar from the date field and picks `date` (`YYYY-MM-DD`) by year, month and day. */
export async function pickDate(date: string): Promise<void> {
  const day = moment(date).locale('en');
  await pressButton(/^Measurement date/);
  fireEvent.press(getButton(/choose year and month/));
  fireEvent.press(getRadio(day.format('YYYY')));
  fireEvent.press(getRadio(day.format('MMM')));
  await selectRadio(day.format('D MMMM YYYY'));
}

export async function chooseMenuAction(name: string): Promise<void> {
  await pressButton('More actions');
  await pressButton(name);
}

/** Android delivers the back button to an open native modal, and otherwise to BackHandler. */
export async function pressHardwareBack(): Promise<void> {
  const modal = screen.UNSAFE_queryByType(Modal);
  if (modal) fireEvent(modal, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitForTransitions();
}

export function returnToForeground(): void {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeListeners = calls
    .filter(([type], index) => type === 'change' && !results[index]?.value.remove.mock.calls.length)
    .map(([, listener]) => listener);
  act(() => activeListeners.forEach((listener) => listener('active')));
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { getHistoryKey } from '@/storage/historyRepository';

import { fillForm, pressButton, pressDialogButton, waitForDebounce } from '../support/actions';
import { getSharedTextFile } from '../support/fakeFileExport';
import { getIndividualRows, queryAlert, queryButton, queryHeading } from '../support/queries';
import { renderApp, restartApp, type FakeServices } from '../support/renderApp';
import {
  buildEmptyHistories,
  buildHistory,
  failNextStorageCall,
  INDIVIDUAL_ID,
  SETTINGS_KEY,
  storeHistories,
  storeTruncatedHistory,
} from '../support/storedData';

const UNREADABLE_KEY = getHistoryKey(INDIVIDUAL_ID);

describe('one truncated individual among three', () => {
  let truncatedText: string;
  let services: FakeServices;

  beforeEach(async () => {
    truncatedText = await storeTruncatedHistory(buildHistory());
    services = await renderApp({
      url: '/follow-up',
      histories: buildEmptyHistories(['Ada', 'Ben']),
    });
  });

  it('lists the other two below a notice and keeps the value', async () => {
    expect(queryAlert('1 individual could not be read')).toBeOnTheScreen();
    expect(getIndividualRows()).toHaveLength(2);
    expect(await AsyncStorage.getItem(UNREADABLE_KEY)).toBe(truncatedText);
  });

  it('says when a retry does not help', async () => {
    await pressButton('Try again');
    expect(screen.getByText('The data still cannot be read')).toBeOnTheScreen();
  });

  it('lists the individual when a retry succeeds', async () => {
    await storeHistories([buildHistory()]);
    await pressButton('Try again');
    expect(getIndividualRows()).toHaveLength(3);
    expect(queryAlert()).toBeNull();
  });

  it('exports the raw value', async () => {
    await pressButton('Export data');
    expect(getSharedTextFile(services.fileExport).text).toBe(truncatedText);
  });

  it('deletes the value only after confirmation', async () => {
    await pressButton('Delete');
    expect(await AsyncStorage.getItem(UNREADABLE_KEY)).toBe(truncatedText);

    await pressDialogButton('Delete');
    expect(await AsyncStorage.getItem(UNREADABLE_KEY)).toBeNull();
    expect(queryAlert()).toBeNull();
  });
});

describe('follow-up data', () => {
  it('does not show the empty state for data of a newer version', async () => {
    await AsyncStorage.setItem(UNREADABLE_KEY, '{"schemaVersion":2}');
    await renderApp({ url: '/follow-up' });
    expect(screen.getByText(/^The data comes from a newer version/)).toBeOnTheScreen();
    expect(queryHeading('No individuals yet')).toBeNull();
  });

  it('offers a retry when storage cannot be listed', async () => {
    failNextStorageCall('getAllKeys');
    await renderApp({ url: '/follow-up', histories: [buildHistory()] });
    expect(queryHeading('Could not open your records')).toBeOnTheScreen();

    await pressButton('Try again');
    expect(getIndividualRows()).toHaveLength(1);
  });
});

describe('unreadable settings', () => {
  const TRUNCATED_SETTINGS = '{"schemaVersion":1,"langu';
  let services: FakeServices;

  beforeEach(async () => {
    await AsyncStorage.setItem(SETTINGS_KEY, TRUNCATED_SETTINGS);
    services = await renderApp({ settings: null });
  });

  it('shows a notice at launch', () => {
    expect(queryAlert('Your settings could not be read')).toBeOnTheScreen();
  });

  it('does not overwrite them', async () => {
    await pressButton('I understand');
    expect(await AsyncStorage.getItem(SETTINGS_KEY)).toBe(TRUNCATED_SETTINGS);
  });

  it('counts them as opted out of analytics', async () => {
    await pressButton('I understand');
    await pressButton('BMI');
    fillForm({ weight: '70', height: '175' });
    await waitForDebounce();
    expect(services.analytics.events).toEqual([]);
  });

  it('stores settings again after they are deleted', async () => {
    await pressButton('Delete');
    await pressDialogButton('Delete');
    await pressButton('I understand');
    await restartApp();
    expect(queryButton('Calculate all')).toBeOnTheScreen();
  });
});

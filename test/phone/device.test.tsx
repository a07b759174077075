import { html } from '@eixo/domain';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { act, fireEvent, render, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { AppState, BackHandler, DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createDeviceConnectivity } from '@/device/connectivity';
import { createDatabaseAdapter } from '@/device/database';
import { DeviceDatePicker } from '@/device/DeviceDatePicker';
import { deviceDocuments } from '@/device/documents';
import { readFirebaseOptions } from '@/device/firebaseOptions';
import { I18nProvider } from '@/shared/i18n';
import { PreferencesProvider } from '@/shared/preferences';
import { ServicesContext } from '@/shared/services';
import { ThemeProvider } from '@/shared/theme';
import { FieldScrollView, Sheet } from '@/shared/ui';

import { files } from '../fakes/device/fakeFileSystem';
import { fillField, openRoute, pressButton, renderApp } from '../support/renderApp';
import { TestCompany } from '../support/testCompany';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/device/fakeFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@/pages/customers/CustomerDetailPage', () => ({ CustomerDetailPage: mockCrash }));
jest.mock('@/pages/auth/ResetPasswordPage', () => ({ ResetPasswordPage: mockCrash }));

function mockCrash(): never {
  throw new Error('Render failure');
}

const isIos = Platform.OS === 'ios';
const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

function Providers({ children }) {
  return (
    <ServicesContext value={{ storage: { getItem: async () => null } }}>
      <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
        <PreferencesProvider>
          <I18nProvider>
            <ThemeProvider>{children}</ThemeProvider>
          </I18nProvider>
        </PreferencesProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

function emitKeyboardEvent(eventName: string, height: number): void {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height, screenY: 844 - height } }));
}

beforeEach(() => files.clear());

describe('documents', () => {
  test('a shared file gets a safe name and replaces the previous one', async () => {
    await deviceDocuments.shareFile({ fileName: 'old.csv', mimeType: 'text/csv', content: 'old' });
    await deviceDocuments.shareFile({
      fileName: 'Custo por veículo/1.csv',
      mimeType: 'text/csv',
      content: 'é',
    });

    const uri = 'file:///cache/shared/Custo-por-veiculo-1.csv';
    expect([...files]).toEqual([[uri, Buffer.from('é')]]);
    expect(shareAsync).toHaveBeenLastCalledWith(uri, { mimeType: 'text/csv' });
  });

  test('a PDF is printed at A4 and leaves only the named file', async () => {
    files.set('file:///cache/Print/1.pdf', Buffer.from('%PDF'));
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });

    await deviceDocuments.sharePdf('Q-0001.pdf', html`<p>Quote</p>`);

    expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>Quote</p>', width: 595, height: 842 });
    expect([...files]).toEqual([['file:///cache/shared/Q-0001.pdf', Buffer.from('%PDF')]]);
  });

  test('a picked file has its name, size and bytes', async () => {
    files.set('file:///cache/1.xml', Buffer.from('<a/>'));
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ assets: [{ name: 'nfe.xml', uri: 'file:///cache/1.xml' }] });

    const [file] = await deviceDocuments.pickFiles({ multiple: true });

    expect([file.fileName, file.byteCount, await file.readBytes()]).toEqual([
      'nfe.xml',
      4,
      Buffer.from('<a/>'),
    ]);
  });

  test('a cancelled picker yields no file', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceDocuments.pickFiles({ multiple: false })).toEqual([]);
  });
});

describe('connectivity', () => {
  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('isConnected %s makes isOnline %s', (isConnected, expectedIsOnline) => {
    const connectivity = createDeviceConnectivity();
    jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected, isInternetReachable: false });
    expect(connectivity.isOnline()).toBe(expectedIsOnline);
  });

  test('a return from the background refreshes the network state', () => {
    createDeviceConnectivity();
    jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [true, isIos ? '/cache/ana.db' : 'ana'],
  [false, 'ana'],
])('a database with isCache %s is opened as %s', (isCache, expectedName) => {
  const initialize = jest.spyOn(SQLiteAdapter.prototype, '_init').mockImplementation(() => undefined);
  const adapter = createDatabaseAdapter({ dbName: 'ana', isCache, schema: { version: 1, tables: {} } });
  initialize.mockRestore();
  expect(adapter.dbName).toBe(expectedName);
});

test('a missing Firebase setting is named', () => {
  expect(readFirebaseOptions).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY is not set');
});

describe('the date picker', () => {
  const renderPicker = (onSelect) => (
    <DeviceDatePicker value="2027-01-11" onSelect={onSelect} onDismiss={jest.fn()} />
  );

  if (isIos) {
    test('reports the chosen day on Done', async () => {
      const onSelect = jest.fn();
      render(renderPicker(onSelect), { wrapper: Providers });
      await screen.findByText('Done');
      fireEvent(
        screen.UNSAFE_getAllByProps({ display: 'inline' })[0],
        'valueChange',
        {},
        new Date(2027, 0, 31, 23),
      );
      await pressButton('Done');
      expect(onSelect.mock.calls).toEqual([['2027-01-31']]);
    });
  } else {
    test('opens one dialog across renders and reports the chosen day', () => {
      const openDialog = jest.mocked(DateTimePickerAndroid.open);
      const onSelect = jest.fn();
      render(renderPicker(onSelect)).rerender(renderPicker((date) => onSelect(date)));

      openDialog.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 31, 23));

      expect(openDialog).toHaveBeenCalledTimes(1);
      expect(onSelect.mock.calls).toEqual([['2027-01-31']]);
    });
  }
});

describe('the keyboard', () => {
  test('pads a sheet by its height above the bottom inset', async () => {
    render(<Sheet title="Payment" onDismiss={jest.fn()} />, { wrapper: Providers });
    const sheet = await screen.findByLabelText('Payment');

    emitKeyboardEvent('keyboardDidShow', isIos ? 334 : 300);
    expect(sheet).toHaveStyle({ paddingBottom: 300 });

    emitKeyboardEvent('keyboardDidHide', 0);
    expect(sheet).toHaveStyle({ paddingBottom: 0 });
  });

  if (isIos) {
    test.each([
      [100, []],
      [500, [[{ y: 194 }]]],
    ])('over an input at offset %i causes the scroll calls %j', (top, expectedCalls) => {
      const focusedInput = { measureLayout: (_content, onSuccess) => onSuccess(0, top, 350, 46) };
      const getFocusedInput = jest
        .spyOn(TextInput.State, 'currentlyFocusedInput')
        .mockReturnValue(focusedInput);
      const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
      render(<FieldScrollView testID="fields" />);
      fireEvent(screen.getByTestId('fields'), 'layout', { nativeEvent: { layout: { height: 400 } } });

      emitKeyboardEvent('keyboardDidShow', 334);
      getFocusedInput.mockRestore();
      emitKeyboardEvent('keyboardDidHide', 0);

      expect(scrollTo.mock.calls).toEqual(expectedCalls);
    });
  }
});

if (!isIos) {
  test('the back button asks before it leaves a changed form, and closes the question first', async () => {
    const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await renderApp((await TestCompany.create()).manager, '/customers/new');
    await fillField('Name', 'Grãos do Vale');

    pressBack();
    await screen.findByText('Discard changes?');
    pressBack();
    await waitFor(() => expect(screen.queryByText('Discard changes?')).toBeNull());
    expect(screen.getByDisplayValue('Grãos do Vale')).toBeOnTheScreen();

    pressBack();
    await pressButton('Discard');
    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(exitApp).not.toHaveBeenCalled();
  });
} else {
  test('a changed form blocks the native swipe back', async () => {
    const countGuardedScreens = () => screen.UNSAFE_queryAllByProps({ preventNativeDismiss: true }).length;
    await renderApp((await TestCompany.create()).manager, '/customers/new');
    await screen.findByLabelText('Name');
    expect(countGuardedScreens()).toBe(0);

    await fillField('Name', 'Grãos do Vale');

    await waitFor(() => expect(countGuardedScreens()).toBeGreaterThan(0));
  });
}

describe('the error boundary', () => {
  let logError: jest.SpyInstance;
  beforeEach(() => void (logError = jest.spyOn(console, 'error').mockImplementation(() => undefined)));
  afterEach(() => logError.mockRestore());

  test("leads from a member's crashed screen to Home", async () => {
    await renderApp((await TestCompany.create()).manager, '/customers/1');
    await screen.findByText('This screen stopped working');

    await pressButton('Go to Home');

    await screen.findByTestId('tab-bar');
    expect(screen).toHavePathname('/');
  });

  test('leads from a crashed signed-out screen to sign-in', async () => {
    await renderApp(null);
    await screen.findByLabelText('Password');
    openRoute('/reset-password');
    await screen.findByText('This screen stopped working');

    await pressButton('Go to Home');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });
});

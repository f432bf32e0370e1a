// Android's dialogs are native modules that the picker demands on import. Import this before opening a `DateField`.

const mockOpen = jest.fn();
const mockDialog = { __esModule: true, default: { open: mockOpen } };

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => mockDialog);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => mockDialog);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => mockDialog);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => mockDialog);

export const androidDialog = mockOpen;

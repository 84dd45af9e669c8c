export { default as widgetStorage } from '../specs/NativeWidgetStorage';

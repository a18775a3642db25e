import { expect, test } from '@jest/globals';
import { setAuthor } from '@hei/register';
import { addPlant, allRecords, inspect } from '@hei/register/testing';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Modal, Platform, ScrollView } from 'react-native';
import { launchAppIn } from '../testing/launch-app';
import { press } from '../testing/scanning';
import { navigationRef } from './navigation-ref';

const isIos = Platform.OS === 'ios';
const TYPED = '4711';
const routeName = () => navigationRef.getCurrentRoute().name;
const open = (name, params?) => act(async () => navigationRef.navigate(name, params));

async function launchPlant() {
  let ids;
  await launchAppIn('single', async (register) => {
    await setAuthor(register, 'Day shift inspector');
    const { siteId, items } = await addPlant(register, 2);
    await inspect(register, items[1], 'close', 'low');
    const fault = (await allRecords(register)).find(({ entity }) => entity === 'fault');
    ids = { siteId, equipmentId: items[0], faultId: fault.payload.id };
  });
  return ids;
}

/** Android's Back button, or an iPhone's swipe from the edge, which the screen can only refuse beforehand. */
function systemBack() {
  return act(async () => {
    if (!isIos) return DeviceEventEmitter.emit('hardwareBackPress');
    const { key } = navigationRef.getCurrentRoute();
    const [{ props }] = screen.UNSAFE_getAllByProps({ screenId: key });
    const report = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
    report({ nativeEvent: { dismissCount: 1 } });
  });
}

async function expectQuestion(leave) {
  await leave();
  await press('confirm-cancel');
  await screen.findByDisplayValue(TYPED);
  await leave();
  await press('confirm-accept');
  await waitFor(() => expect(screen.queryByDisplayValue(TYPED)).not.toBeOnTheScreen());
}

test('Back asks before typed work is lost, on every form screen', async () => {
  const { siteId, equipmentId, faultId } = await launchPlant();
  const forms = {
    SiteEdit: {},
    AreaEdit: { siteId },
    EquipmentEdit: {},
    Verdict: { equipmentId },
    CustomFieldEdit: {},
    SiteCheckEdit: {},
    LotEdit: { siteId },
    PastInspection: { equipmentId },
    CorrectNameplate: { equipmentId },
    ReplaceUnit: { equipmentId },
    AddFound: {},
    RaiseFault: { equipmentId },
    Fault: { faultId },
    QualificationEdit: {},
    CertificateEdit: {},
    ChangePin: {},
    RecoveryCode: {},
  };
  for (const [name, params] of Object.entries(forms)) {
    await open(name, params);
    fireEvent.changeText((await screen.findAllByDisplayValue(''))[0], TYPED);
    await screen.findByDisplayValue(TYPED);
    await expectQuestion(systemBack);
    expect([name, routeName()]).toEqual([name, 'Home']);
  }
});

test('Back asks in a dialog, and keeps an inspection as a draft', async () => {
  const { equipmentId } = await launchPlant();
  await press('nav-settings', 'settings-name');
  fireEvent.changeText(await screen.findByTestId('field-inspector'), TYPED);
  await screen.findByDisplayValue(TYPED);
  // Android hands Back to the open dialog. An iPhone has only the dialog's button.
  await expectQuestion(() =>
    isIos
      ? void fireEvent.press(screen.getByText('Cancel'))
      : void screen.UNSAFE_getByType(Modal).props.onRequestClose(),
  );

  await open('InspectionForm', { equipmentId });
  fireEvent.changeText(await screen.findByTestId('field-notes'), TYPED);
  await systemBack();
  expect(routeName()).toBe('Settings');
  await open('InspectionForm', { equipmentId });
  await screen.findByDisplayValue(TYPED);
});

test('the lot editor and the inspection form stay above the keyboard, and take taps while it is open', async () => {
  const { siteId, equipmentId } = await launchPlant();
  const [shown, hidden] = isIos ? ['keyboardWillShow', 'keyboardWillHide'] : ['keyboardDidShow', 'keyboardDidHide'];
  const endCoordinates = { screenX: 0, screenY: 500, width: 360, height: 300 };
  for (const [name, params, field, button] of [
    ['LotEdit', { siteId }, 'field-name', 'save'],
    ['InspectionForm', { equipmentId }, 'field-notes', 'next-check'],
  ]) {
    await open(name, params);
    const ancestors = [];
    for (let node = await screen.findByTestId(field); node; node = node.parent) ancestors.push(node);
    const scroller = ancestors.find(({ type }) => type === ScrollView);
    const frame = ancestors.find(({ type }) => type === KeyboardAvoidingView).find(({ type }) => type === 'View');
    expect(scroller.props.keyboardShouldPersistTaps).toBe('handled');

    await act(() => frame.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } }));
    await act(async () => DeviceEventEmitter.emit(shown, { endCoordinates }));
    expect(frame).toHaveStyle({ paddingBottom: 300 });
    expect(within(frame).getByTestId(button)).toBeOnTheScreen();
    await act(async () => DeviceEventEmitter.emit(hidden, { endCoordinates }));
    expect(frame).toHaveStyle({ paddingBottom: 0 });
    await systemBack();
  }
});

import { technician } from '../../../test/helpers/builders';
import { flushPromises } from '../../../test/helpers/flushPromises';
import { TestPhone } from '../../../test/helpers/TestPhone';
import { useSettingsStore } from '../../store/useSettingsStore';
import { Emitter } from '../utils/Emitter';

let responseReleased: Emitter;
const getUnsentRecords = () => useSettingsStore.getState().unsentRecords[technician.id];

beforeEach(async () => {
  responseReleased = new Emitter();
  const phone = await TestPhone.createSignedIn();
  phone.server.intercept('POST /inspections', (_request, respond) =>
    responseReleased.waitForNext().then(respond),
  );
  await phone.submitInspection();
  await phone.sessionManager.signOut(technician.id);
});

it('counts a record that is still uploading after sign-out', () => {
  expect(getUnsentRecords()).toEqual({ userName: technician.name, recordCount: 1 });
});

it('stops counting it when that upload finishes', async () => {
  responseReleased.emit();
  await flushPromises();

  expect(getUnsentRecords()).toEqual({ userName: technician.name, recordCount: 0 });
});

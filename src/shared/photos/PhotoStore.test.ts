import { TestPhone } from '../../../test/helpers/TestPhone';
import { listRecordPhotos } from '../database/repositories/photoRepository';

jest.mock('../utils/logError');

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

it('deletes the full-size copy of an attached photo', async () => {
  await phone.createDraft({ photoCount: 1 });

  expect(phone.device.photoFiles.deleteTemporaryFile).toHaveBeenCalledWith('cache://original.jpg');
});

it('attaches a photo whose full-size copy cannot be deleted', async () => {
  phone.device.photoFiles.deleteTemporaryFile.mockRejectedValue(new Error('Permission denied'));
  const recordId = await phone.createDraft({ photoCount: 1 });

  const photos = await phone.session.database.read((queries) =>
    listRecordPhotos(queries, recordId),
  );
  expect(photos).toHaveLength(1);
});

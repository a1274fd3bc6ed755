import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/helpers/renderApp';
import { TestPhone } from '../../../../test/helpers/TestPhone';
import * as syncQueueRepository from '../../../shared/database/repositories/syncQueueRepository';

it('does not say that everything is synced before the queue has been read', async () => {
  const phone = new TestPhone();
  await phone.signIn();
  jest.spyOn(syncQueueRepository, 'listQueueEntries').mockReturnValue(new Promise(() => {}));
  await renderApp(phone);

  expect(await screen.findByRole('button', { name: 'Uploads' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Everything is synced' })).toBeNull();
});

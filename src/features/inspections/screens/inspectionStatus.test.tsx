import { screen } from '@testing-library/react-native';

import { createProblemResponse } from '../../../../test/fakes/responses';
import { site } from '../../../../test/helpers/builders';
import {
  createInspectionStatus,
  createOpenFinding,
} from '../../../../test/helpers/inspectionStatus';
import { choose, renderApp, tap } from '../../../../test/helpers/renderApp';
import { TestPhone } from '../../../../test/helpers/TestPhone';

const OVERDUE = { intervalDays: 7, lastDoneAt: '2027-01-01T02:00:00Z' };

async function createOfflinePhone(...statusArguments: Parameters<typeof createInspectionStatus>) {
  const phone = new TestPhone();
  phone.server.inspectionStatus = createInspectionStatus(...statusArguments);
  await phone.signIn();
  await phone.setConnected(false);
  return phone;
}

describe('due dates, offline', () => {
  it.each([
    ['Overdue', 'Last done 9 days ago Was due 8 Jan', OVERDUE],
    ['Due', 'Last done 9 days ago Due today', { ...OVERDUE, intervalDays: 9 }],
    ['Done', 'Last done 9 days ago Next due tomorrow', { ...OVERDUE, intervalDays: 10 }],
    ['Due', 'Not done yet Due by 15 Jan', { intervalDays: 7 }],
  ])('shows %s with "%s"', async (state, text, template) => {
    await renderApp(await createOfflinePhone(template));

    expect(await screen.findByText(text)).toBeVisible();
    expect(screen.getByText(state)).toBeVisible();
  });

  it('shows when a template without an interval was last done', async () => {
    await renderApp(await createOfflinePhone({ lastDoneAt: '2026-11-12T02:00:00Z' }));

    expect(await screen.findByText('3 questions · last done 12 Nov 2026')).toBeVisible();
  });

  it('counts a queued inspection', async () => {
    const phone = await createOfflinePhone(OVERDUE);
    await phone.submitInspection();
    await renderApp(phone);

    expect(await screen.findByText('Last done today Next due 17 Jan')).toBeVisible();
  });

  it('does not count a draft', async () => {
    const phone = await createOfflinePhone(OVERDUE);
    await phone.createDraft();
    await renderApp(phone);

    expect(await screen.findByText(/^Draft/)).toBeVisible();
    expect(screen.getByText('Overdue')).toBeVisible();
  });
});

it('says when due dates could not be refreshed', async () => {
  const phone = await TestPhone.createSignedIn();
  phone.server.intercept(`GET /sites/${site.id}/inspection-status`, () =>
    createProblemResponse(500),
  );
  await renderApp(phone);

  expect(await screen.findByText(/^This may be out of date/)).toBeVisible();
});

describe('open findings, offline', () => {
  it('shows one on its own question only', async () => {
    await renderApp(await createOfflinePhone({}, [createOpenFinding({ reportCount: 2 })]));
    await tap(/Daily walk/);
    expect(await screen.findByText('Reported 3 Jan, still open')).toBeVisible();
    expect(screen.getByText('Worn · 2 reports')).toBeVisible();

    await choose('Good');
    await tap('Next');
    await screen.findByText('Question 2?');
    expect(screen.queryByText(/still open/)).toBeNull();
  });

  it('shows the second and later ones on request', async () => {
    const findings = ['C-1', 'C-2', 'C-3'].map((stationCode) =>
      createOpenFinding({ stationCode, stationPosition: 'carry' }),
    );
    await renderApp(await createOfflinePhone({}, findings));
    await tap(/Daily walk/);
    await tap('Show 2 more');

    expect(screen.getByText(/^Worn · C-3/)).toBeVisible();
  });
});

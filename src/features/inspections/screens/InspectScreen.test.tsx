import { act, screen } from '@testing-library/react-native';
import { milliseconds } from 'date-fns';

import { createJsonResponse, createProblemResponse } from '../../../../test/fakes/responses';
import { createBundle, site, technician } from '../../../../test/helpers/builders';
import { openTab, renderApp, tap } from '../../../../test/helpers/renderApp';
import { TestPhone } from '../../../../test/helpers/TestPhone';

const GET_BUNDLE = `GET /sites/${site.id}/bundle`;

let phone: TestPhone;
beforeEach(() => {
  phone = new TestPhone();
});

describe('the conveyor list', () => {
  it('opens offline from the stored bundle', async () => {
    await phone.signIn();
    await phone.setConnected(false);
    await renderApp(phone);

    expect(await screen.findByText('Daily walk')).toBeVisible();
    expect(await screen.findByText('Offline. Your work is saved on this phone.')).toBeVisible();
  });

  it('says when the site has no templates', async () => {
    phone.server.bundle = createBundle({ templates: [] });
    await phone.signIn();
    await renderApp(phone);

    expect(await screen.findByText('No templates assigned to this site yet.')).toBeVisible();
  });

  it('offers a retry when the first download fails', async () => {
    phone.server.intercept(GET_BUNDLE, () => createProblemResponse(500));
    await phone.signIn();
    await renderApp(phone);
    await screen.findByText('The server has a problem. Try again in a moment.');
    phone.server.clearInterceptors();
    await tap('Try again');

    expect(await screen.findByText('Daily walk')).toBeVisible();
  });

  it('keeps the stored templates in view when a refresh fails', async () => {
    await phone.signIn();
    phone.server.intercept(GET_BUNDLE, () => createProblemResponse(500));
    await renderApp(phone);

    expect(await screen.findByText(/^This may be out of date/)).toBeVisible();
    expect(screen.getByText('Daily walk')).toBeVisible();
  });

  it('flags a draft that is older than 30 days', async () => {
    await phone.signIn();
    await phone.createDraft();
    phone.clock.setTime(phone.clock.getTime() + milliseconds({ days: 39 }));
    await renderApp(phone);

    expect(await screen.findByText('39 days old')).toBeVisible();
  });

  it('keeps a draft whose template has been retired', async () => {
    await phone.signIn();
    await phone.createDraft();
    phone.server.bundle = createBundle({ revision: 2, templates: [] });
    await phone.session.refresh();
    await renderApp(phone);

    expect(await screen.findByText('Draft · 1 of 3 answered')).toBeVisible();
  });

  it('says when the user has no site', async () => {
    await phone.signIn({ ...technician, siteIds: [], sites: [] });
    await renderApp(phone);

    expect(await screen.findByText('You are not assigned to a site yet.')).toBeVisible();
  });
});

describe('History', () => {
  beforeEach(() => phone.signIn());

  it('includes an inspection from another phone', async () => {
    const item = {
      id: 'other-phone',
      conveyorCode: 'CV-204',
      templateName: 'Shutdown',
      submittedAt: '2027-01-10T00:12:00Z',
      correctiveCount: 0,
      criticalCount: 0,
    };
    phone.server.intercept('GET /me/inspections', () =>
      createJsonResponse({ items: [item], nextCursor: null }),
    );
    await renderApp(phone);
    await openTab('History');

    expect(await screen.findByRole('button', { name: /CV-204 · Shutdown/ })).toHaveTextContent(
      /Today 08:12/,
    );
  });

  it('opens a queued inspection offline', async () => {
    await phone.setConnected(false);
    await phone.submitInspection({ outcome: 'corrective', comment: 'Worn edge' });
    await renderApp(phone);
    await openTab('History');
    await tap(/Queued/);

    expect(await screen.findByText('“Worn edge”')).toBeVisible();
  });
});

it('says that nobody has been alerted until a critical record has synced', async () => {
  await phone.signIn();
  await phone.setConnected(false);
  await phone.submitInspection({ outcome: 'critical' });
  await renderApp(phone);
  await screen.findByText(/^Nobody has been alerted yet/);
  await act(() => phone.setConnected(true));
  await screen.findByRole('button', { name: 'Everything is synced' });

  expect(screen.queryByText(/^Nobody has been alerted yet/)).toBeNull();
});

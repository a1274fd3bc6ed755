import { screen } from '@testing-library/react-native';

import { createBundle, createQuestion, createTemplate } from '../../../../test/helpers/builders';
import { choose, renderApp, tap } from '../../../../test/helpers/renderApp';
import { TestPhone } from '../../../../test/helpers/TestPhone';

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

async function openReview(choiceLabel?: string) {
  await renderApp(phone);
  await tap(/Daily walk/);
  if (choiceLabel) await choose(choiceLabel);
  await tap('All questions');
  await tap('Review');
  await screen.findByText('Needs attention');
}

const getSentRecord = () => [...phone.server.records.values()][0];

it('marks an answer that will raise an event', async () => {
  await openReview('Worn');

  expect(screen.getByRole('button', { name: /Question 1/ })).toHaveTextContent(
    /WornRaises an event/,
  );
});

it('flags unanswered optional questions', async () => {
  await openReview('Good');

  expect(screen.getAllByText('Not answered (optional)')).toHaveLength(2);
});

it('says why Submit is disabled while a required question is unanswered', async () => {
  await openReview();

  expect(screen.getByText('Answer 1 required question before you submit.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Submit inspection' })).toBeDisabled();
});

it('returns to Inspect with a toast after Submit', async () => {
  await openReview('Good');
  await tap('Submit inspection');

  expect(await screen.findByText('Inspection submitted')).toBeVisible();
  expect(await screen.findByText('3 questions')).toBeVisible();
});

it('sends the location when it is permitted', async () => {
  phone.device.location.getCoordinates.mockResolvedValue({ lat: -22.5, lng: 117.5 });
  await openReview('Good');
  await tap('Submit inspection');

  expect(getSentRecord()).toMatchObject({ lat: -22.5, lng: 117.5 });
});

it('sends at once, without coordinates, when no fix arrives', async () => {
  phone.device.location.getCoordinates.mockReturnValue(new Promise(() => {}));
  await openReview('Good');
  await tap('Submit inspection');

  expect(getSentRecord()).toMatchObject({ lat: null, lng: null });
});

it('shows and sends a draft in its own version after a newer one has arrived', async () => {
  await phone.createDraft({ outcome: 'critical' });
  const questions = [{ ...createQuestion(1, true), text: 'New wording?', choices: [] }];
  phone.server.bundle = createBundle({
    revision: 2,
    templates: [createTemplate({ version: 2, questions })],
  });
  await phone.session.refresh();
  await openReview();
  expect(screen.getByText('1. Question 1?')).toBeVisible();
  await tap('Submit inspection');

  expect(getSentRecord()).toMatchObject({
    templateVersion: 1,
    answers: [{ choiceId: 'critical' }],
  });
});

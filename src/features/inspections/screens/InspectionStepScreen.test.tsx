import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  choose,
  findEnabledButton,
  relaunchApp,
  renderApp,
  tap,
  typeText,
} from '../../../../test/helpers/renderApp';
import { TestPhone } from '../../../../test/helpers/TestPhone';

const CRITICAL_NOTICE = 'Nobody has been alerted yet. If it is unsafe, call the control room now.';

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

async function openInspection() {
  await renderApp(phone);
  await tap(/Daily walk/);
  await screen.findByText('Question 1?');
}

async function goToSecondQuestion() {
  await choose('Good');
  await tap('Next');
}

async function takePhoto() {
  await tap(/Add photo/);
  await tap('Take a photo');
}

describe('moving between questions', () => {
  beforeEach(openInspection);

  it('disables Next until a required question is answered', async () => {
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
    await choose('Good');
    expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
  });

  it('moves one step for three quick taps on Next', async () => {
    await choose('Good');
    const nextButton = await findEnabledButton('Next');
    [1, 2, 3].forEach(() => fireEvent.press(nextButton));

    expect(await screen.findByText('2/3')).toBeVisible();
  });

  it('goes back one question on the Android back button, with its answer', async () => {
    await goToSecondQuestion();
    await act(async () => phone.device.pressBackButton());

    expect(screen.getByText('1/3')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked();
  });

  it('jumps to a question from the question list', async () => {
    await tap('All questions');
    await tap(/3\. Question 3/);

    expect(await screen.findByText('3/3')).toBeVisible();
  });

  it('says that nobody has been alerted from the tap on a critical choice', async () => {
    await choose('Unsafe');

    expect(screen.getByText(CRITICAL_NOTICE)).toBeVisible();
  });

  it('clears the answer of an optional question', async () => {
    await goToSecondQuestion();
    await choose('Worn');
    await tap('Clear answer');

    expect(screen.getByRole('radio', { name: 'Worn' })).not.toBeChecked();
  });
});

describe('autosave', () => {
  beforeEach(openInspection);

  it('resumes at the same question, with its comment, after a relaunch', async () => {
    await goToSecondQuestion();
    await typeText('Comment', 'Edge frayed');
    await relaunchApp(phone);
    await tap(/Resume/);

    expect(await screen.findByText('2/3')).toBeVisible();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Edge frayed');
  });

  it('says "Not saved" on a full disk, and saves the answer on Retry', async () => {
    phone.device.sqlite.setDiskFull(true);
    await choose('Worn');
    expect(await screen.findByText(/^Not saved/)).toBeVisible();

    phone.device.sqlite.setDiskFull(false);
    await tap('Retry');
    await relaunchApp(phone);
    expect(await screen.findByText('Draft · 1 of 3 answered')).toBeVisible();
  });

  it('asks before leaving with an answer that is not saved', async () => {
    phone.device.sqlite.setDiskFull(true);
    await choose('Worn');
    await tap('Save and leave');

    expect(await screen.findByText('Your last changes are not saved')).toBeVisible();
  });

  it('discards the draft after a confirmation', async () => {
    await choose('Worn');
    await tap('All questions');
    await tap('Discard draft');
    await tap('Discard');

    expect(await screen.findByText('3 questions')).toBeVisible();
  });
});

it('completes a comment from an earlier inspection', async () => {
  await phone.submitInspection({ comment: 'Running left under load' });
  await openInspection();
  await typeText('Comment', 'run');
  await tap('Use “Running left under load”');

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Running left under load');
});

describe('photos', () => {
  beforeEach(openInspection);

  it('takes at most five for a question', async () => {
    phone.device.photoPicker.pickPhotos.mockResolvedValue(Array(7).fill('cache://original.jpg'));
    await takePhoto();

    expect(await screen.findByText('5 of 5 photos. Remove one to add another.')).toBeVisible();
    expect(phone.device.filePaths.size).toBe(5);
  });

  it('removes a photo and its file from the viewer', async () => {
    await takePhoto();
    await tap('View photo 1 of 1');
    await tap('Remove photo');
    await tap('Remove photo');
    await findEnabledButton('Add photo');

    expect(phone.device.filePaths.size).toBe(0);
  });

  it('says so when a photo cannot be saved', async () => {
    phone.device.photoPicker.compressPhoto.mockRejectedValue(new Error('Not an image'));
    await takePhoto();

    expect(await screen.findByText(/^The photo was not saved/)).toBeVisible();
  });

  it('links to the system settings when the camera is denied', async () => {
    phone.device.photoPicker.requestPermission.mockResolvedValue(false);
    await takePhoto();
    await tap('Open settings');

    expect(phone.device.systemUi.openSettings).toHaveBeenCalledTimes(1);
  });

  it('returns to the question with the photo after a kill behind the camera', async () => {
    phone.device.photoPicker.pickPhotos.mockReturnValue(new Promise(() => {}));
    phone.device.photoPicker.recoverPhotos.mockResolvedValue(['cache://recovered.jpg']);
    await goToSecondQuestion();
    await takePhoto();
    await relaunchApp(phone);

    expect(await screen.findByRole('button', { name: 'View photo 1 of 1' })).toBeVisible();
    expect(screen.getByText('2/3')).toBeVisible();
  });
});

import { screen } from '@testing-library/react-native';
import { buildAccount, buildAuthor, buildListing } from '../../support/factories';
import { buildPage, buildRefusal } from '../../support/mockApi';
import { pressButton, renderApp, typeText } from '../../support/renderApp';

const CREATED_AT = '2027-01-09T10:00:00.000Z';

function renderQueue(queue, responses) {
  return renderApp({
    path: `/moderation?queue=${queue}`,
    user: buildAccount({ role: 'moderator' }),
    responses,
  });
}

function renderReport(fields, responses) {
  const report = {
    id: '80',
    targetType: 'listing',
    targetId: '10',
    reason: 'incorrect',
    author: buildAuthor(),
    isAuthorSuspended: false,
    content: { title: 'Lodos Meyhanesi', media: [] },
    createdAt: CREATED_AT,
    ...fields,
  };
  return renderQueue('reports', { 'GET /moderation/reports': buildPage([report]), ...responses });
}

describe('report queue', () => {
  it('opens a reported listing', async () => {
    await renderReport({}, { 'GET /listings/10': buildListing() });

    await pressButton('View');

    expect(await screen.findByText('Meze and fish.')).toBeOnTheScreen();
  });

  it('opens the editor of a reported listing with no owner', async () => {
    const { listRequests } = await renderReport({ author: null });

    await pressButton('Correct the place');

    expect(listRequests('GET /moderation/listings/10')).not.toHaveLength(0);
  });

  it('keeps the reason of a refused removal', async () => {
    await renderReport(
      {},
      { 'POST /moderation/reports/80/remove': buildRefusal(409, 'Already decided.') },
    );
    await pressButton('Remove');
    await typeText('Reason', 'Closed down');

    await pressButton('Remove');

    await screen.findByText('Already decided.');
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Closed down');
  });
});

describe('suspensions', () => {
  it('does not link to the profile of a suspended member', async () => {
    const suspension = { id: '2', member: buildAuthor(), reason: 'Spam', suspendedAt: CREATED_AT };
    await renderQueue('suspensions', { 'GET /moderation/suspensions': buildPage([suspension]) });

    expect(await screen.findByRole('button', { name: /Deniz Aksoy/ })).toBeDisabled();
  });
});

describe('moderation log', () => {
  it.each([
    ['Three-seat sofa', 'Three-seat sofa'],
    [null, 'Ad #60'],
  ])('shows the target name %j as "%s"', async (targetName, expectedText) => {
    const entry = {
      id: '1',
      action: 'approve',
      targetType: 'ad',
      targetId: '60',
      targetName,
      createdAt: CREATED_AT,
    };
    await renderQueue('log', { 'GET /moderation/actions': buildPage([entry]) });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

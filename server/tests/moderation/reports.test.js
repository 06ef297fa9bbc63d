import { describe, expect, it } from 'vitest';
import { guestApi, listNotifications } from '../support/api.js';
import { createListing } from '../support/factories.js';
import { createMember, createModerator } from '../support/members.js';

const reason = 'Advertising';

function postReport(member, targetType, target) {
  return member.api.post('/reports').send({ targetType, targetId: target.id, reason: 'spam' });
}

async function createReportedTip() {
  const [author, reporter, moderator] = [
    await createMember(),
    await createMember(),
    await createModerator(),
  ];
  const { body: tip } = await author.api.post('/tips').send({ text: 'Cheap tours, call me' });
  const { body: report } = await postReport(reporter, 'tip', tip).expect(201);
  return {
    author,
    reporter,
    moderator,
    tip,
    report,
    reportPath: `/moderation/reports/${report.id}`,
  };
}

async function listReports(moderator) {
  return (await moderator.api.get('/moderation/reports').expect(200)).body.items;
}

describe('POST /reports', () => {
  it('keeps a copy of a tip that its author later deletes', async () => {
    const { author, moderator, tip } = await createReportedTip();

    await author.api.delete(`/tips/${tip.id}`);

    expect(await listReports(moderator)).toMatchObject([
      { author: { id: author.id }, content: { text: tip.text } },
    ]);
  });

  it('returns the open report when a member reports twice', async () => {
    const { reporter, tip, report } = await createReportedTip();

    expect((await postReport(reporter, 'tip', tip)).body).toEqual(report);
  });

  it('refuses a target that the member cannot see', async () => {
    const listing = await createListing({ status: 'pending' });

    expect((await postReport(await createMember(), 'listing', listing)).status).toBe(404);
  });
});

describe('report decisions', () => {
  it('keeps the content of a dismissed report', async () => {
    const { moderator, reportPath } = await createReportedTip();

    await moderator.api.post(`${reportPath}/dismiss`);

    expect(await listReports(moderator)).toEqual([]);
    expect((await guestApi.get('/tips')).body.items).toHaveLength(1);
  });

  it('removes a tip', async () => {
    const { moderator, reportPath } = await createReportedTip();

    await moderator.api.post(`${reportPath}/remove`).send({ reason });

    expect((await guestApi.get('/tips')).body.items).toEqual([]);
  });

  it('removes a listing from the catalog', async () => {
    const [moderator, listing] = [await createModerator(), await createListing()];
    const { body: report } = await postReport(await createMember(), 'listing', listing);

    await moderator.api.post(`/moderation/reports/${report.id}/remove`).send({ reason });

    expect((await guestApi.get('/listings')).body.items).toEqual([]);
  });

  it('tells the author why content was removed', async () => {
    const { author, moderator, reportPath } = await createReportedTip();

    await moderator.api.post(`${reportPath}/remove`).send({ reason });

    expect(await listNotifications(author)).toMatchObject([
      { title: 'A moderator removed your tip', body: 'Reason: Advertising' },
    ]);
  });

  it('resolves the other reports about removed content', async () => {
    const { moderator, tip, reportPath } = await createReportedTip();
    await postReport(await createMember(), 'tip', tip);

    await moderator.api.post(`${reportPath}/remove`).send({ reason });

    expect(await listReports(moderator)).toEqual([]);
  });

  it('refuses a second decision', async () => {
    const { moderator, reportPath } = await createReportedTip();
    await moderator.api.post(`${reportPath}/dismiss`);

    expect((await moderator.api.post(`${reportPath}/remove`).send({ reason })).status).toBe(409);
  });

  it('logs the decision', async () => {
    const { moderator, tip, reportPath } = await createReportedTip();

    await moderator.api.post(`${reportPath}/remove`).send({ reason });

    expect((await moderator.api.get('/moderation/actions')).body.items).toMatchObject([
      {
        moderatorName: 'Ece Karaca',
        action: 'remove',
        targetType: 'tip',
        targetId: tip.id,
        reason,
      },
    ]);
  });
});

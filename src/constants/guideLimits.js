export const GUIDE_LIMITS = {
  ArticleInput: {
    slug: { maxLength: 80, pattern: '^[a-z][a-z0-9-]*$' },
    title: { minLength: 5, maxLength: 140 },
    summary: { minLength: 10, maxLength: 400 },
    body: { minLength: 20, maxLength: 20000 },
    tags: { maxItems: 30, items: { maxLength: 40 } },
    linkedListingIds: { maxItems: 20 },
  },
  BannerInput: { title: { minLength: 3, maxLength: 80 }, url: { maxLength: 500 } },
  BillReminderInput: {
    providerName: { minLength: 2, maxLength: 100 },
    subscriberNo: { minLength: 1, maxLength: 30 },
    dueDay: { minimum: 1, maximum: 28 },
  },
  ChannelInput: {
    name: { minLength: 2, maxLength: 80 },
    streamUrl: { maxLength: 500 },
    pageUrl: { minLength: 4, maxLength: 500 },
  },
  EventInput: {
    title: { minLength: 3, maxLength: 120 },
    locationName: { maxLength: 160 },
    description: { minLength: 10, maxLength: 3000 },
  },
  ProviderInput: {
    name: { minLength: 2, maxLength: 100 },
    serviceArea: { minLength: 2, maxLength: 160 },
    serviceAreaTr: { maxLength: 160 },
    serviceAreaRu: { maxLength: 160 },
    websiteUrl: { maxLength: 500 },
    paymentUrl: { maxLength: 500 },
  },
  TicketInput: {
    subject: { minLength: 3, maxLength: 100 },
    text: { minLength: 10, maxLength: 2000 },
  },
  TicketMessageInput: { text: { minLength: 1, maxLength: 2000 } },
};

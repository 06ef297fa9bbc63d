openapi: 3.0.3
info:
  title: Turkuaz API
  version: 1.0.0
  description: >-
    Messages and display names follow the Accept-Language header (en, tr or ru). Instants are UTC.
    Dates are days in Turkey (UTC+3). Prices are in lira.
servers:
  - url: /
# An operation requires a member unless it declares `security: []` or the moderator scheme.
security:
  - member: []
paths:
  /auth/request: { $ref: 'paths/accounts.yaml#/~1auth~1request' }
  /auth/verify: { $ref: 'paths/accounts.yaml#/~1auth~1verify' }
  /auth/sign-out: { $ref: 'paths/accounts.yaml#/~1auth~1sign-out' }
  /me: { $ref: 'paths/accounts.yaml#/~1me' }
  /me/badges: { $ref: 'paths/accounts.yaml#/~1me~1badges' }
  /me/export: { $ref: 'paths/accounts.yaml#/~1me~1export' }
  /me/contacts: { $ref: 'paths/accounts.yaml#/~1me~1contacts' }
  /me/push-token: { $ref: 'paths/accounts.yaml#/~1me~1push-token' }
  /ads: { $ref: 'paths/ads.yaml#/~1ads' }
  /ads/{id}: { $ref: 'paths/ads.yaml#/~1ads~1{id}' }
  /ads/{id}/sold: { $ref: 'paths/ads.yaml#/~1ads~1{id}~1sold' }
  /ads/{id}/renew: { $ref: 'paths/ads.yaml#/~1ads~1{id}~1renew' }
  /me/ads: { $ref: 'paths/ads.yaml#/~1me~1ads' }
  /moderation/ads: { $ref: 'paths/ads.yaml#/~1moderation~1ads' }
  /moderation/ads/{id}/approve: { $ref: 'paths/ads.yaml#/~1moderation~1ads~1{id}~1approve' }
  /moderation/ads/{id}/reject: { $ref: 'paths/ads.yaml#/~1moderation~1ads~1{id}~1reject' }
  /articles: { $ref: 'paths/articles.yaml#/~1articles' }
  /articles/{id}: { $ref: 'paths/articles.yaml#/~1articles~1{id}' }
  /city-packs/{city}: { $ref: 'paths/articles.yaml#/~1city-packs~1{city}' }
  /moderation/articles: { $ref: 'paths/articles.yaml#/~1moderation~1articles' }
  /moderation/articles/{id}: { $ref: 'paths/articles.yaml#/~1moderation~1articles~1{id}' }
  /ads/banners: { $ref: 'paths/banners.yaml#/~1ads~1banners' }
  /ads/banners/{id}/views: { $ref: 'paths/banners.yaml#/~1ads~1banners~1{id}~1views' }
  /ads/banners/{id}/taps: { $ref: 'paths/banners.yaml#/~1ads~1banners~1{id}~1taps' }
  /moderation/banners: { $ref: 'paths/banners.yaml#/~1moderation~1banners' }
  /moderation/banners/{id}: { $ref: 'paths/banners.yaml#/~1moderation~1banners~1{id}' }
  /bills/providers: { $ref: 'paths/bills.yaml#/~1bills~1providers' }
  /bills/reminders: { $ref: 'paths/bills.yaml#/~1bills~1reminders' }
  /bills/reminders/{id}: { $ref: 'paths/bills.yaml#/~1bills~1reminders~1{id}' }
  /moderation/providers: { $ref: 'paths/bills.yaml#/~1moderation~1providers' }
  /moderation/providers/{id}: { $ref: 'paths/bills.yaml#/~1moderation~1providers~1{id}' }
  /bookings: { $ref: 'paths/bookings.yaml#/~1bookings' }
  /bookings/{id}: { $ref: 'paths/bookings.yaml#/~1bookings~1{id}' }
  /bookings/{id}/confirm: { $ref: 'paths/bookings.yaml#/~1bookings~1{id}~1confirm' }
  /bookings/{id}/decline: { $ref: 'paths/bookings.yaml#/~1bookings~1{id}~1decline' }
  /bookings/{id}/cancel: { $ref: 'paths/bookings.yaml#/~1bookings~1{id}~1cancel' }
  /listings/{id}/bookings: { $ref: 'paths/bookings.yaml#/~1listings~1{id}~1bookings' }
  /me/listings: { $ref: 'paths/business.yaml#/~1me~1listings' }
  /me/listings/{id}: { $ref: 'paths/business.yaml#/~1me~1listings~1{id}' }
  /me/listings/{id}/revision: { $ref: 'paths/business.yaml#/~1me~1listings~1{id}~1revision' }
  /listings/{id}/claims: { $ref: 'paths/business.yaml#/~1listings~1{id}~1claims' }
  /me/claims: { $ref: 'paths/business.yaml#/~1me~1claims' }
  /me/claims/{id}: { $ref: 'paths/business.yaml#/~1me~1claims~1{id}' }
  /listings/{id}/offers: { $ref: 'paths/business.yaml#/~1listings~1{id}~1offers' }
  /listings/{id}/offers/{offerId}:
    { $ref: 'paths/business.yaml#/~1listings~1{id}~1offers~1{offerId}' }
  /listings/{id}/offers/{offerId}/calendar:
    { $ref: 'paths/business.yaml#/~1listings~1{id}~1offers~1{offerId}~1calendar' }
  /channels: { $ref: 'paths/channels.yaml#/~1channels' }
  /channels/{id}: { $ref: 'paths/channels.yaml#/~1channels~1{id}' }
  /moderation/channels: { $ref: 'paths/channels.yaml#/~1moderation~1channels' }
  /moderation/channels/{id}: { $ref: 'paths/channels.yaml#/~1moderation~1channels~1{id}' }
  /conversations: { $ref: 'paths/chat.yaml#/~1conversations' }
  /conversations/{id}: { $ref: 'paths/chat.yaml#/~1conversations~1{id}' }
  /conversations/{id}/read: { $ref: 'paths/chat.yaml#/~1conversations~1{id}~1read' }
  /conversations/{id}/messages: { $ref: 'paths/chat.yaml#/~1conversations~1{id}~1messages' }
  /conversations/{id}/location-shares:
    { $ref: 'paths/chat.yaml#/~1conversations~1{id}~1location-shares' }
  /location-shares/{id}/position: { $ref: 'paths/chat.yaml#/~1location-shares~1{id}~1position' }
  /location-shares/{id}: { $ref: 'paths/chat.yaml#/~1location-shares~1{id}' }
  /events: { $ref: 'paths/events.yaml#/~1events' }
  /events/dates: { $ref: 'paths/events.yaml#/~1events~1dates' }
  /events/{id}: { $ref: 'paths/events.yaml#/~1events~1{id}' }
  /moderation/events: { $ref: 'paths/events.yaml#/~1moderation~1events' }
  /moderation/events/{id}: { $ref: 'paths/events.yaml#/~1moderation~1events~1{id}' }
  /favorites: { $ref: 'paths/favorites.yaml#/~1favorites' }
  /favorites/listings: { $ref: 'paths/favorites.yaml#/~1favorites~1listings' }
  /favorites/events: { $ref: 'paths/favorites.yaml#/~1favorites~1events' }
  /favorites/{targetType}/{id}: { $ref: 'paths/favorites.yaml#/~1favorites~1{targetType}~1{id}' }
  /favorites/{targetType}/{id}/seen:
    { $ref: 'paths/favorites.yaml#/~1favorites~1{targetType}~1{id}~1seen' }
  /gallery: { $ref: 'paths/gallery.yaml#/~1gallery' }
  /gallery/{id}: { $ref: 'paths/gallery.yaml#/~1gallery~1{id}' }
  /me/gallery: { $ref: 'paths/gallery.yaml#/~1me~1gallery' }
  /moderation/gallery: { $ref: 'paths/gallery.yaml#/~1moderation~1gallery' }
  /moderation/gallery/{id}/approve:
    { $ref: 'paths/gallery.yaml#/~1moderation~1gallery~1{id}~1approve' }
  /moderation/gallery/{id}/reject:
    { $ref: 'paths/gallery.yaml#/~1moderation~1gallery~1{id}~1reject' }
  /home: { $ref: 'paths/home.yaml#/~1home' }
  /listings: { $ref: 'paths/listings.yaml#/~1listings' }
  /listings/{id}: { $ref: 'paths/listings.yaml#/~1listings~1{id}' }
  /map: { $ref: 'paths/listings.yaml#/~1map' }
  /media: { $ref: 'paths/media.yaml#/~1media' }
  /meet/profile: { $ref: 'paths/meet.yaml#/~1meet~1profile' }
  /meet/cards: { $ref: 'paths/meet.yaml#/~1meet~1cards' }
  /meet/cards/{id}/block: { $ref: 'paths/meet.yaml#/~1meet~1cards~1{id}~1block' }
  /meet/swipes: { $ref: 'paths/meet.yaml#/~1meet~1swipes' }
  /meet/matches: { $ref: 'paths/meet.yaml#/~1meet~1matches' }
  /meet/matches/{id}: { $ref: 'paths/meet.yaml#/~1meet~1matches~1{id}' }
  /moderation/counts: { $ref: 'paths/moderation.yaml#/~1moderation~1counts' }
  /moderation/revisions: { $ref: 'paths/moderation.yaml#/~1moderation~1revisions' }
  /moderation/revisions/{id}/approve:
    { $ref: 'paths/moderation.yaml#/~1moderation~1revisions~1{id}~1approve' }
  /moderation/revisions/{id}/reject:
    { $ref: 'paths/moderation.yaml#/~1moderation~1revisions~1{id}~1reject' }
  /moderation/claims: { $ref: 'paths/moderation.yaml#/~1moderation~1claims' }
  /moderation/claims/{id}/approve:
    { $ref: 'paths/moderation.yaml#/~1moderation~1claims~1{id}~1approve' }
  /moderation/claims/{id}/reject:
    { $ref: 'paths/moderation.yaml#/~1moderation~1claims~1{id}~1reject' }
  /moderation/listings: { $ref: 'paths/moderation.yaml#/~1moderation~1listings' }
  /moderation/listings/{id}: { $ref: 'paths/moderation.yaml#/~1moderation~1listings~1{id}' }
  /notifications: { $ref: 'paths/notifications.yaml#/~1notifications' }
  /notifications/settings: { $ref: 'paths/notifications.yaml#/~1notifications~1settings' }
  /notifications/read: { $ref: 'paths/notifications.yaml#/~1notifications~1read' }
  /notifications/{id}/read: { $ref: 'paths/notifications.yaml#/~1notifications~1{id}~1read' }
  /notifications/{id}: { $ref: 'paths/notifications.yaml#/~1notifications~1{id}' }
  /members: { $ref: 'paths/people.yaml#/~1members' }
  /members/{id}: { $ref: 'paths/people.yaml#/~1members~1{id}' }
  /members/{id}/friendship: { $ref: 'paths/people.yaml#/~1members~1{id}~1friendship' }
  /members/{id}/follow: { $ref: 'paths/people.yaml#/~1members~1{id}~1follow' }
  /members/{id}/block: { $ref: 'paths/people.yaml#/~1members~1{id}~1block' }
  /me/relationships: { $ref: 'paths/people.yaml#/~1me~1relationships' }
  /me/suggestions: { $ref: 'paths/people.yaml#/~1me~1suggestions' }
  /blocks: { $ref: 'paths/people.yaml#/~1blocks' }
  /blocks/{id}: { $ref: 'paths/people.yaml#/~1blocks~1{id}' }
  /cities: { $ref: 'paths/places.yaml#/~1cities' }
  /geocode: { $ref: 'paths/places.yaml#/~1geocode' }
  /geocode/reverse: { $ref: 'paths/places.yaml#/~1geocode~1reverse' }
  /posts: { $ref: 'paths/posts.yaml#/~1posts' }
  /posts/{id}: { $ref: 'paths/posts.yaml#/~1posts~1{id}' }
  /posts/{id}/like: { $ref: 'paths/posts.yaml#/~1posts~1{id}~1like' }
  /posts/{id}/comments: { $ref: 'paths/posts.yaml#/~1posts~1{id}~1comments' }
  /comments/{id}: { $ref: 'paths/posts.yaml#/~1comments~1{id}' }
  /members/{id}/posts: { $ref: 'paths/posts.yaml#/~1members~1{id}~1posts' }
  /reports: { $ref: 'paths/reports.yaml#/~1reports' }
  /moderation/reports: { $ref: 'paths/reports.yaml#/~1moderation~1reports' }
  /moderation/reports/{id}/dismiss:
    { $ref: 'paths/reports.yaml#/~1moderation~1reports~1{id}~1dismiss' }
  /moderation/reports/{id}/remove:
    { $ref: 'paths/reports.yaml#/~1moderation~1reports~1{id}~1remove' }
  /moderation/suspensions: { $ref: 'paths/reports.yaml#/~1moderation~1suspensions' }
  /moderation/suspensions/{id}: { $ref: 'paths/reports.yaml#/~1moderation~1suspensions~1{id}' }
  /moderation/actions: { $ref: 'paths/reports.yaml#/~1moderation~1actions' }
  /health: { $ref: 'paths/system.yaml#/~1health' }
  /config: { $ref: 'paths/system.yaml#/~1config' }
  /taxi-operators: { $ref: 'paths/taxi.yaml#/~1taxi-operators' }
  /taxi: { $ref: 'paths/taxi.yaml#/~1taxi' }
  /taxi/{id}: { $ref: 'paths/taxi.yaml#/~1taxi~1{id}' }
  /taxi/{id}/accept: { $ref: 'paths/taxi.yaml#/~1taxi~1{id}~1accept' }
  /taxi/{id}/decline: { $ref: 'paths/taxi.yaml#/~1taxi~1{id}~1decline' }
  /taxi/{id}/arrive: { $ref: 'paths/taxi.yaml#/~1taxi~1{id}~1arrive' }
  /taxi/{id}/finish: { $ref: 'paths/taxi.yaml#/~1taxi~1{id}~1finish' }
  /taxi/{id}/cancel: { $ref: 'paths/taxi.yaml#/~1taxi~1{id}~1cancel' }
  /listings/{id}/taxi: { $ref: 'paths/taxi.yaml#/~1listings~1{id}~1taxi' }
  /tickets: { $ref: 'paths/tickets.yaml#/~1tickets' }
  /tickets/{id}: { $ref: 'paths/tickets.yaml#/~1tickets~1{id}' }
  /tickets/{id}/messages: { $ref: 'paths/tickets.yaml#/~1tickets~1{id}~1messages' }
  /tickets/{id}/close: { $ref: 'paths/tickets.yaml#/~1tickets~1{id}~1close' }
  /moderation/tickets: { $ref: 'paths/tickets.yaml#/~1moderation~1tickets' }
  /moderation/tickets/{id}: { $ref: 'paths/tickets.yaml#/~1moderation~1tickets~1{id}' }
  /moderation/tickets/{id}/messages:
    { $ref: 'paths/tickets.yaml#/~1moderation~1tickets~1{id}~1messages' }
  /moderation/tickets/{id}/close: { $ref: 'paths/tickets.yaml#/~1moderation~1tickets~1{id}~1close' }
  /tips: { $ref: 'paths/tips.yaml#/~1tips' }
  /tips/{id}: { $ref: 'paths/tips.yaml#/~1tips~1{id}' }
components:
  securitySchemes:
    member: { type: http, scheme: bearer, description: The session token of any member }
    moderator: { type: http, scheme: bearer, description: The session token of a moderator }
  schemas:
    Contact: { $ref: 'schemas/accounts.yaml#/Contact' }
    ContactVerification: { $ref: 'schemas/accounts.yaml#/ContactVerification' }
    CodeRequestResult: { $ref: 'schemas/accounts.yaml#/CodeRequestResult' }
    Session: { $ref: 'schemas/accounts.yaml#/Session' }
    Account: { $ref: 'schemas/accounts.yaml#/Account' }
    AccountChanges: { $ref: 'schemas/accounts.yaml#/AccountChanges' }
    Author: { $ref: 'schemas/accounts.yaml#/Author' }
    PushTokenInput: { $ref: 'schemas/accounts.yaml#/PushTokenInput' }
    Badges: { $ref: 'schemas/accounts.yaml#/Badges' }
    AccountExport: { $ref: 'schemas/accounts.yaml#/AccountExport' }
    AdCategory: { $ref: 'schemas/ads.yaml#/AdCategory' }
    AdContactMethod: { $ref: 'schemas/ads.yaml#/AdContactMethod' }
    AdInput: { $ref: 'schemas/ads.yaml#/AdInput' }
    AdApproval: { $ref: 'schemas/ads.yaml#/AdApproval' }
    Ad: { $ref: 'schemas/ads.yaml#/Ad' }
    AdPage: { $ref: 'schemas/ads.yaml#/AdPage' }
    ArticleType: { $ref: 'schemas/articles.yaml#/ArticleType' }
    ArticleAudience: { $ref: 'schemas/articles.yaml#/ArticleAudience' }
    ArticleTopic: { $ref: 'schemas/articles.yaml#/ArticleTopic' }
    ArticleSummary: { $ref: 'schemas/articles.yaml#/ArticleSummary' }
    ArticlePage: { $ref: 'schemas/articles.yaml#/ArticlePage' }
    Article: { $ref: 'schemas/articles.yaml#/Article' }
    ArticleInput: { $ref: 'schemas/articles.yaml#/ArticleInput' }
    CityPack: { $ref: 'schemas/articles.yaml#/CityPack' }
    Banner: { $ref: 'schemas/banners.yaml#/Banner' }
    BannerList: { $ref: 'schemas/banners.yaml#/BannerList' }
    BannerCampaign: { $ref: 'schemas/banners.yaml#/BannerCampaign' }
    BannerCampaignPage: { $ref: 'schemas/banners.yaml#/BannerCampaignPage' }
    BannerInput: { $ref: 'schemas/banners.yaml#/BannerInput' }
    Utility: { $ref: 'schemas/bills.yaml#/Utility' }
    Provider: { $ref: 'schemas/bills.yaml#/Provider' }
    ProviderPage: { $ref: 'schemas/bills.yaml#/ProviderPage' }
    ProviderInput: { $ref: 'schemas/bills.yaml#/ProviderInput' }
    BillReminder: { $ref: 'schemas/bills.yaml#/BillReminder' }
    BillReminderList: { $ref: 'schemas/bills.yaml#/BillReminderList' }
    BillReminderInput: { $ref: 'schemas/bills.yaml#/BillReminderInput' }
    BookingDate: { $ref: 'schemas/bookings.yaml#/BookingDate' }
    RequestPeriod: { $ref: 'schemas/bookings.yaml#/RequestPeriod' }
    TripPoint: { $ref: 'schemas/bookings.yaml#/TripPoint' }
    MemberContact: { $ref: 'schemas/bookings.yaml#/MemberContact' }
    BookingInput: { $ref: 'schemas/bookings.yaml#/BookingInput' }
    BookingCancellation: { $ref: 'schemas/bookings.yaml#/BookingCancellation' }
    Booking: { $ref: 'schemas/bookings.yaml#/Booking' }
    BookingPage: { $ref: 'schemas/bookings.yaml#/BookingPage' }
    ListingInput: { $ref: 'schemas/business.yaml#/ListingInput' }
    ListingDetails: { $ref: 'schemas/business.yaml#/ListingDetails' }
    OwnedListing: { $ref: 'schemas/business.yaml#/OwnedListing' }
    OwnedListingPage: { $ref: 'schemas/business.yaml#/OwnedListingPage' }
    ListingAvailability: { $ref: 'schemas/business.yaml#/ListingAvailability' }
    ListingRevision: { $ref: 'schemas/business.yaml#/ListingRevision' }
    ListingRevisionPage: { $ref: 'schemas/business.yaml#/ListingRevisionPage' }
    ClaimInput: { $ref: 'schemas/business.yaml#/ClaimInput' }
    Claim: { $ref: 'schemas/business.yaml#/Claim' }
    ClaimPage: { $ref: 'schemas/business.yaml#/ClaimPage' }
    OfferInput: { $ref: 'schemas/business.yaml#/OfferInput' }
    Offer: { $ref: 'schemas/business.yaml#/Offer' }
    OfferList: { $ref: 'schemas/business.yaml#/OfferList' }
    OfferCalendar: { $ref: 'schemas/business.yaml#/OfferCalendar' }
    BlockedDatesInput: { $ref: 'schemas/business.yaml#/BlockedDatesInput' }
    ChannelKind: { $ref: 'schemas/channels.yaml#/ChannelKind' }
    ChannelLanguage: { $ref: 'schemas/channels.yaml#/ChannelLanguage' }
    ChannelGenre: { $ref: 'schemas/channels.yaml#/ChannelGenre' }
    Channel: { $ref: 'schemas/channels.yaml#/Channel' }
    ChannelPage: { $ref: 'schemas/channels.yaml#/ChannelPage' }
    ChannelInput: { $ref: 'schemas/channels.yaml#/ChannelInput' }
    MessageKind: { $ref: 'schemas/chat.yaml#/MessageKind' }
    ConversationInput: { $ref: 'schemas/chat.yaml#/ConversationInput' }
    ConversationSubject: { $ref: 'schemas/chat.yaml#/ConversationSubject' }
    MessagePreview: { $ref: 'schemas/chat.yaml#/MessagePreview' }
    Conversation: { $ref: 'schemas/chat.yaml#/Conversation' }
    ConversationPage: { $ref: 'schemas/chat.yaml#/ConversationPage' }
    ReadPositionInput: { $ref: 'schemas/chat.yaml#/ReadPositionInput' }
    MessageInput: { $ref: 'schemas/chat.yaml#/MessageInput' }
    Message: { $ref: 'schemas/chat.yaml#/Message' }
    MessagePage: { $ref: 'schemas/chat.yaml#/MessagePage' }
    SharedPosition: { $ref: 'schemas/chat.yaml#/SharedPosition' }
    LocationShareInput: { $ref: 'schemas/chat.yaml#/LocationShareInput' }
    LocationShare: { $ref: 'schemas/chat.yaml#/LocationShare' }
    LocationShareList: { $ref: 'schemas/chat.yaml#/LocationShareList' }
    Id: { $ref: 'schemas/common.yaml#/Id' }
    SearchText: { $ref: 'schemas/common.yaml#/SearchText' }
    Latitude: { $ref: 'schemas/common.yaml#/Latitude' }
    Longitude: { $ref: 'schemas/common.yaml#/Longitude' }
    Language: { $ref: 'schemas/common.yaml#/Language' }
    ClientKey: { $ref: 'schemas/common.yaml#/ClientKey' }
    CreatedResource: { $ref: 'schemas/common.yaml#/CreatedResource' }
    ReasonInput: { $ref: 'schemas/common.yaml#/ReasonInput' }
    Error: { $ref: 'schemas/common.yaml#/Error' }
    ErrorDetails: { $ref: 'schemas/common.yaml#/ErrorDetails' }
    Health: { $ref: 'schemas/common.yaml#/Health' }
    ServerConfig: { $ref: 'schemas/common.yaml#/ServerConfig' }
    'Null': { $ref: 'schemas/common.yaml#/Null' }
    EventKind: { $ref: 'schemas/events.yaml#/EventKind' }
    EventSummary: { $ref: 'schemas/events.yaml#/EventSummary' }
    EventPage: { $ref: 'schemas/events.yaml#/EventPage' }
    Event: { $ref: 'schemas/events.yaml#/Event' }
    CalendarDate: { $ref: 'schemas/events.yaml#/CalendarDate' }
    EventDateList: { $ref: 'schemas/events.yaml#/EventDateList' }
    EventInput: { $ref: 'schemas/events.yaml#/EventInput' }
    FavoriteEvent: { $ref: 'schemas/events.yaml#/FavoriteEvent' }
    FavoriteEventPage: { $ref: 'schemas/events.yaml#/FavoriteEventPage' }
    FavoriteTargetType: { $ref: 'schemas/favorites.yaml#/FavoriteTargetType' }
    FavoriteKey: { $ref: 'schemas/favorites.yaml#/FavoriteKey' }
    FavoriteKeyList: { $ref: 'schemas/favorites.yaml#/FavoriteKeyList' }
    FavoriteListing: { $ref: 'schemas/favorites.yaml#/FavoriteListing' }
    FavoriteListingPage: { $ref: 'schemas/favorites.yaml#/FavoriteListingPage' }
    GalleryPhotoInput: { $ref: 'schemas/gallery.yaml#/GalleryPhotoInput' }
    GalleryPhoto: { $ref: 'schemas/gallery.yaml#/GalleryPhoto' }
    GalleryPhotoPage: { $ref: 'schemas/gallery.yaml#/GalleryPhotoPage' }
    HomeContent: { $ref: 'schemas/home.yaml#/HomeContent' }
    Category: { $ref: 'schemas/listings.yaml#/Category' }
    Subcategory: { $ref: 'schemas/listings.yaml#/Subcategory' }
    PriceLevel: { $ref: 'schemas/listings.yaml#/PriceLevel' }
    TimeOfDay: { $ref: 'schemas/listings.yaml#/TimeOfDay' }
    OpeningHours: { $ref: 'schemas/listings.yaml#/OpeningHours' }
    ListingSummary: { $ref: 'schemas/listings.yaml#/ListingSummary' }
    ListingPage: { $ref: 'schemas/listings.yaml#/ListingPage' }
    Listing: { $ref: 'schemas/listings.yaml#/Listing' }
    ListingStatus: { $ref: 'schemas/listings.yaml#/ListingStatus' }
    MapMarker: { $ref: 'schemas/listings.yaml#/MapMarker' }
    MapMarkerList: { $ref: 'schemas/listings.yaml#/MapMarkerList' }
    MediaId: { $ref: 'schemas/media.yaml#/MediaId' }
    Photo: { $ref: 'schemas/media.yaml#/Photo' }
    Media: { $ref: 'schemas/media.yaml#/Media' }
    VideoUploadConfig: { $ref: 'schemas/media.yaml#/VideoUploadConfig' }
    MeetPurpose: { $ref: 'schemas/meet.yaml#/MeetPurpose' }
    MeetGender: { $ref: 'schemas/meet.yaml#/MeetGender' }
    MeetPreferredGender: { $ref: 'schemas/meet.yaml#/MeetPreferredGender' }
    MeetProfileInput: { $ref: 'schemas/meet.yaml#/MeetProfileInput' }
    MeetProfile: { $ref: 'schemas/meet.yaml#/MeetProfile' }
    MeetProfileResult: { $ref: 'schemas/meet.yaml#/MeetProfileResult' }
    MeetCard: { $ref: 'schemas/meet.yaml#/MeetCard' }
    MeetCardPage: { $ref: 'schemas/meet.yaml#/MeetCardPage' }
    SwipeInput: { $ref: 'schemas/meet.yaml#/SwipeInput' }
    SwipeResult: { $ref: 'schemas/meet.yaml#/SwipeResult' }
    Match: { $ref: 'schemas/meet.yaml#/Match' }
    MatchPage: { $ref: 'schemas/meet.yaml#/MatchPage' }
    QueueCounts: { $ref: 'schemas/moderation.yaml#/QueueCounts' }
    NotificationTopic: { $ref: 'schemas/notifications.yaml#/NotificationTopic' }
    NotificationChannel: { $ref: 'schemas/notifications.yaml#/NotificationChannel' }
    ChannelToggles: { $ref: 'schemas/notifications.yaml#/ChannelToggles' }
    Notification: { $ref: 'schemas/notifications.yaml#/Notification' }
    NotificationPage: { $ref: 'schemas/notifications.yaml#/NotificationPage' }
    NotificationSettings: { $ref: 'schemas/notifications.yaml#/NotificationSettings' }
    NotificationToggle: { $ref: 'schemas/notifications.yaml#/NotificationToggle' }
    Friendship: { $ref: 'schemas/people.yaml#/Friendship' }
    Member: { $ref: 'schemas/people.yaml#/Member' }
    MemberPage: { $ref: 'schemas/people.yaml#/MemberPage' }
    MemberProfile: { $ref: 'schemas/people.yaml#/MemberProfile' }
    Block: { $ref: 'schemas/people.yaml#/Block' }
    BlockPage: { $ref: 'schemas/people.yaml#/BlockPage' }
    City: { $ref: 'schemas/places.yaml#/City' }
    Area: { $ref: 'schemas/places.yaml#/Area' }
    AreaList: { $ref: 'schemas/places.yaml#/AreaList' }
    GeocodeResult: { $ref: 'schemas/places.yaml#/GeocodeResult' }
    GeocodeResultList: { $ref: 'schemas/places.yaml#/GeocodeResultList' }
    PostAudience: { $ref: 'schemas/posts.yaml#/PostAudience' }
    PostInput: { $ref: 'schemas/posts.yaml#/PostInput' }
    Post: { $ref: 'schemas/posts.yaml#/Post' }
    PostPage: { $ref: 'schemas/posts.yaml#/PostPage' }
    CommentInput: { $ref: 'schemas/posts.yaml#/CommentInput' }
    Comment: { $ref: 'schemas/posts.yaml#/Comment' }
    CommentPage: { $ref: 'schemas/posts.yaml#/CommentPage' }
    ReportTargetType: { $ref: 'schemas/reports.yaml#/ReportTargetType' }
    ReportReason: { $ref: 'schemas/reports.yaml#/ReportReason' }
    ReportInput: { $ref: 'schemas/reports.yaml#/ReportInput' }
    ReportedContent: { $ref: 'schemas/reports.yaml#/ReportedContent' }
    Report: { $ref: 'schemas/reports.yaml#/Report' }
    ReportPage: { $ref: 'schemas/reports.yaml#/ReportPage' }
    Suspension: { $ref: 'schemas/reports.yaml#/Suspension' }
    SuspensionPage: { $ref: 'schemas/reports.yaml#/SuspensionPage' }
    ModerationAction: { $ref: 'schemas/reports.yaml#/ModerationAction' }
    ModerationActionPage: { $ref: 'schemas/reports.yaml#/ModerationActionPage' }
    TaxiOperator: { $ref: 'schemas/taxi.yaml#/TaxiOperator' }
    TaxiOperatorList: { $ref: 'schemas/taxi.yaml#/TaxiOperatorList' }
    TaxiRequestInput: { $ref: 'schemas/taxi.yaml#/TaxiRequestInput' }
    TaxiAcceptance: { $ref: 'schemas/taxi.yaml#/TaxiAcceptance' }
    TaxiRequest: { $ref: 'schemas/taxi.yaml#/TaxiRequest' }
    TaxiRequestPage: { $ref: 'schemas/taxi.yaml#/TaxiRequestPage' }
    TicketSummary: { $ref: 'schemas/tickets.yaml#/TicketSummary' }
    TicketPage: { $ref: 'schemas/tickets.yaml#/TicketPage' }
    TicketMessage: { $ref: 'schemas/tickets.yaml#/TicketMessage' }
    Ticket: { $ref: 'schemas/tickets.yaml#/Ticket' }
    TicketInput: { $ref: 'schemas/tickets.yaml#/TicketInput' }
    TicketMessageInput: { $ref: 'schemas/tickets.yaml#/TicketMessageInput' }
    TipInput: { $ref: 'schemas/tips.yaml#/TipInput' }
    Tip: { $ref: 'schemas/tips.yaml#/Tip' }
    TipPage: { $ref: 'schemas/tips.yaml#/TipPage' }
  parameters:
    Id: { $ref: 'parameters.yaml#/Id' }
    Cursor: { $ref: 'parameters.yaml#/Cursor' }
    Limit: { $ref: 'parameters.yaml#/Limit' }
    City: { $ref: 'parameters.yaml#/City' }
    Category: { $ref: 'parameters.yaml#/Category' }
    Query: { $ref: 'parameters.yaml#/Query' }
  responses:
    NoContent: { $ref: 'responses.yaml#/NoContent' }
    Error: { $ref: 'responses.yaml#/Error' }

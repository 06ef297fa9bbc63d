City:
  {
    type: string,
    enum:
      [
        adana,
        adiyaman,
        afyonkarahisar,
        agri,
        aksaray,
        amasya,
        ankara,
        antalya,
        ardahan,
        artvin,
        aydin,
        balikesir,
        bartin,
        batman,
        bayburt,
        bilecik,
        bingol,
        bitlis,
        bolu,
        burdur,
        bursa,
        canakkale,
        cankiri,
        corum,
        denizli,
        diyarbakir,
        duzce,
        edirne,
        elazig,
        erzincan,
        erzurum,
        eskisehir,
        gaziantep,
        giresun,
        gumushane,
        hakkari,
        hatay,
        igdir,
        isparta,
        istanbul,
        izmir,
        kahramanmaras,
        karabuk,
        karaman,
        kars,
        kastamonu,
        kayseri,
        kilis,
        kirikkale,
        kirklareli,
        kirsehir,
        kocaeli,
        konya,
        kutahya,
        malatya,
        manisa,
        mardin,
        mersin,
        mugla,
        mus,
        nevsehir,
        nigde,
        ordu,
        osmaniye,
        rize,
        sakarya,
        samsun,
        sanliurfa,
        siirt,
        sinop,
        sirnak,
        sivas,
        tekirdag,
        tokat,
        trabzon,
        tunceli,
        usak,
        van,
        yalova,
        yozgat,
        zonguldak,
      ],
  }

Area:
  type: object
  additionalProperties: false
  required: [kind, city, district, name, lat, lng, isPopular]
  properties:
    kind: { type: string, enum: [city, region, district, quarter, town] }
    city: { $ref: '#/City' }
    district: { type: string, nullable: true }
    name: { type: string }
    lat: { $ref: 'common.yaml#/Latitude' }
    lng: { $ref: 'common.yaml#/Longitude' }
    isPopular: { type: boolean }

AreaList:
  type: object
  additionalProperties: false
  required: [items]
  properties:
    items: { type: array, items: { $ref: '#/Area' } }

GeocodeResult:
  type: object
  additionalProperties: false
  required: [text, lat, lng, city, district]
  properties:
    text: { type: string }
    lat: { $ref: 'common.yaml#/Latitude' }
    lng: { $ref: 'common.yaml#/Longitude' }
    city: { $ref: '#/City' }
    district: { type: string, nullable: true }

GeocodeResultList:
  type: object
  additionalProperties: false
  required: [items]
  properties:
    items: { type: array, items: { $ref: '#/GeocodeResult' } }

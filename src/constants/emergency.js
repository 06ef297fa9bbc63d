import { accents } from '../theme';

// These are bundled so that they work on a first launch with no connection.

export const EMERGENCY_PHONE = '112';

export const ON_DUTY_PHARMACY_URL =
  'https://www.turkiye.gov.tr/saglik-titck-nobetci-eczane-sorgulama';

export const ASSEMBLY_AREA_URL =
  'https://www.turkiye.gov.tr/afet-ve-acil-durum-yonetimi-acil-toplanma-alani-sorgulama';

/** Groups of phone lines. `key` names the line in the `tools` translations. */
export const PHONE_LINES = {
  helplines: [
    { key: 'foreigners', phone: '157', icon: 'globe', color: accents.indigo },
    { key: 'foreignersAbroad', phone: '+90 312 157 11 22', icon: 'airplane', color: accents.blue },
    { key: 'poison', phone: '114', icon: 'flask', color: accents.purple },
    { key: 'socialSupport', phone: '183', icon: 'heart', color: accents.pink },
    { key: 'appointments', phone: '182', icon: 'calendar', color: accents.teal },
    { key: 'healthMinistry', phone: '184', icon: 'information-circle', color: accents.green },
    { key: 'consumer', phone: '175', icon: 'receipt', color: accents.orange },
  ],
  faults: [
    { key: 'gas', phone: '187', icon: 'flame', color: accents.coral },
    { key: 'electricity', phone: '186', icon: 'flash', color: accents.amber },
    { key: 'water', phone: '185', icon: 'water', color: accents.sky },
    { key: 'municipality', phone: '153', icon: 'business', color: accents.slate },
  ],
};

export const EMERGENCY_PHRASES = ['help', 'ambulance', 'police', 'hospital', 'allergy'];

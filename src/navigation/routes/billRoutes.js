import { BillReminderScreen } from '../../screens/bills/BillReminderScreen';
import { BillsScreen } from '../../screens/bills/BillsScreen';

export const billRoutes = [
  { name: 'Bills', path: 'bills', component: BillsScreen },
  {
    name: 'BillReminder',
    path: 'bills/reminder',
    component: BillReminderScreen,
    access: 'member',
    titleKey: 'bills:form.title',
  },
];

import { EDITORS } from '../../components/editors';
import { EditorFormScreen } from '../../screens/editors/EditorFormScreen';
import { EditorListScreen } from '../../screens/editors/EditorListScreen';
import { EditorsScreen } from '../../screens/editors/EditorsScreen';

const RESOURCE_PATH = `editors/:resource(${Object.keys(EDITORS).join('|')})`;

export const editorRoutes = [
  { name: 'Editors', path: 'editors', component: EditorsScreen },
  { name: 'EditorList', path: RESOURCE_PATH, component: EditorListScreen },
  { name: 'EditorForm', path: `${RESOURCE_PATH}/form/:itemId?`, component: EditorFormScreen },
].map((route) => ({ ...route, access: 'moderator', titleKey: 'editors:title' }));

export const editorRoutes = [];

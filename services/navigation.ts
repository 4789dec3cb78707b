export type RootStackParamList = {
  Home: undefined;
  Templates: undefined;
  TemplatePreview: { templateId: string };
  Editor: undefined;
  Viewer: undefined;
  Export: { source: '2d' | '3d' };
  Settings: undefined;
  Licenses: undefined;
};

import * as de from './de';
import * as en from './en';
import * as es from './es';
import * as fr from './fr';
import * as it from './it';
import * as pt from './pt';

function createResource({ exportScreen, planMessages, furnitureMessages, ...sections }: typeof en) {
  return {
    translation: {
      ...sections,
      export: exportScreen,
      editErrors: { ...planMessages.errors, ...furnitureMessages.errors },
      editNotices: { ...planMessages.notices, ...furnitureMessages.notices },
    },
  };
}

export const RESOURCES = {
  en: createResource(en),
  fr: createResource(fr),
  de: createResource(de),
  es: createResource(es),
  it: createResource(it),
  pt: createResource(pt),
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}

import type { home as en } from '../en/home';

export const home: typeof en = {
  yourPlan_one: 'Dein Plan',
  yourPlan_other: 'Deine Pläne',
  newBlankPlan: 'Neuer leerer Plan',
  newBlankPlanHint: 'Zeichne dein Zuhause nach deinen Maßen',
  defaultPlanName: 'Mein Zuhause',
  emptyPlan: 'Noch keine Räume',
  open: 'Öffnen',
  openPlan: '{{name}} öffnen',
  editedToday: 'Heute bearbeitet, {{time}}',
  editedYesterday: 'Gestern bearbeitet, {{time}}',
  editedOn: 'Bearbeitet am {{date}}',
  planOptions: 'Planoptionen',
  readyPlans: 'Fertige Pläne',
  browseTemplates: 'Alle Vorlagen',
  templates: 'Vorlagen',
  useTemplate: 'Vorlage verwenden',
  tutorialTitle: 'Neu bei Tapewalk?',
  tutorialSubtitle: 'Sechs kurze Aufgaben in 2D, sechs in 3D',
  startTutorial: 'Tutorial starten',
  renamePlan: 'Plan umbenennen',
  saveCopy: 'Kopie sichern',
  saveCopyHint: 'Eine Datei teilen, die du später öffnen kannst',
  saveCopyToFiles: 'Kopie in Dateien sichern',
  copySaved: 'Die Kopie ist gesichert.',
  copyFailures: {
    storageFull: 'Keine Kopie gesichert: Der Speicher ist voll. Gib Speicher frei und versuche es erneut.',
    unknown: 'Keine Kopie gesichert. Versuche es erneut.',
  },
  openPlanFile: 'Plandatei öffnen',
  openPlanFileHint: 'Eine früher gesicherte Kopie',
  deletePlan: 'Plan löschen',
  deletePlanTitle: 'Diesen Plan löschen?',
  deletePlanMessage: '„{{name}}“ wird von diesem Gerät gelöscht. Das lässt sich nicht rückgängig machen.',
  replaceTitle: 'Deinen Plan ersetzen?',
  replaceMessage:
    'Tapewalk speichert einen Plan. „{{oldName}}“ wird gelöscht, um Platz für „{{newName}}“ zu machen.',
  replace: 'Ersetzen',
  changeFailures: {
    storageFull: 'Nichts wurde geändert: Der Speicher ist voll. Gib Speicher frei und versuche es erneut.',
    unknown: 'Nichts wurde geändert: Das Speichern ist fehlgeschlagen. Versuche es erneut.',
  },
  saveFailures: {
    storageFull: 'Nicht gespeichert: Der Speicher ist voll. Gib Speicher frei.',
    unknown: 'Nicht gespeichert. Deine Änderungen bleiben, solange die App offen ist.',
  },
  fileErrors: {
    tooLarge: 'Diese Datei ist größer als {{limit}} MB, die Grenze für Plandateien.',
    empty: 'Diese Datei ist leer. Versuche eine andere Kopie.',
    truncated: 'Diese Plandatei ist unvollständig oder beschädigt. Versuche eine andere Kopie.',
    foreign: 'Das ist keine Tapewalk-Plandatei. Wähle eine, die mit „Kopie sichern“ erstellt wurde.',
    wrongEncoding:
      'Diese Datei wurde als UTF-16 gespeichert. Speichere sie als UTF-8 oder nimm das Original.',
    tooNew: 'Diese Datei stammt aus einem neueren Tapewalk. Aktualisiere die App.',
    inconsistent:
      'Teile dieses Plans fehlen oder passen nicht zusammen ({{detail}}). Versuche eine andere Kopie.',
    unreadable: 'Diese Datei ließ sich nicht lesen. Kopiere sie auf dieses Gerät und versuche es erneut.',
  },
  database: {
    unreadable: {
      title: 'Dein gespeicherter Plan ist nicht lesbar',
      message: 'Die Datei ist beschädigt. „Neu anfangen“ behält sie unter anderem Namen auf diesem Gerät.',
    },
    tooNew: {
      title: 'Dein Plan braucht ein neueres Tapewalk',
      message: 'Aktualisiere die App, um ihn zu öffnen. „Neu anfangen“ behält die Datei unter anderem Namen.',
    },
    storageFull: {
      title: 'Der Speicher ist voll',
      message: 'Gib auf diesem Gerät Speicher frei und versuche es erneut.',
    },
  },
  startAgain: 'Neu anfangen',
};

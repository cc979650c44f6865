import { Emitter } from '../phone/emitter';
import type { PermissionName } from '../phone/state';
import type { PhoneUser } from '../phone/user';
import { TEST_LOGINS } from '../providers/logins';

export interface Prompt {
  look: 'alert' | 'sheet';
  title: string;
  message: string;
  choices: string[];
  answer(choice: string): void;
}

const PERMISSION_QUESTIONS: Record<PermissionName, string> = {
  notifications: 'Allow Seulseul to send you notifications?',
  location: 'Allow Seulseul to use your location?',
  backgroundLocation: 'Allow Seulseul to use your location even when it is closed?',
  calendar: 'Allow Seulseul to read your calendars?',
};

function pickFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

const download: PhoneUser['savesFile'] = async ({ name, mimeType, text }) => {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
};

/** Puts the system's prompts on the phone's screen, for the person at the browser to answer. */
export class Person {
  prompts: Prompt[] = [];
  inSettings = false;
  readonly changes = new Emitter();

  readonly user: PhoneUser = {
    allows: async (permission) => {
      const title = PERMISSION_QUESTIONS[permission];
      const message = 'You can change this later in Settings.';
      const choices = ['Don’t allow', 'Allow'];
      return (await this.ask({ look: 'alert', title, message, choices })) === 'Allow';
    },
    seesSettings: () => this.showSettings(true),
    seesShareSheet: (message) => this.offerToCopy('Share', message),
    seesOtherApp: (url) => this.offerToCopy('A phone would open this in its browser', url),
    signsIn: async (site) => {
      const choice = await this.ask({
        look: 'sheet',
        title: 'Choose a test login',
        message: `This page stands in for ${site}. Use the same login on another phone to reach the same account.`,
        choices: [...TEST_LOGINS.map(({ name }) => name), 'Refuse', 'Close'],
      });
      return choice === 'Refuse' ? null : TEST_LOGINS.find(({ name }) => name === choice)?.id;
    },
    picksFile: pickFile,
    savesFile: download,
  };

  showSettings(shown: boolean): void {
    this.inSettings = shown;
    this.changes.emit();
  }

  private async offerToCopy(title: string, message: string): Promise<void> {
    const choice = await this.ask({ look: 'sheet', title, message, choices: ['Copy', 'Close'] });
    if (choice === 'Copy') await navigator.clipboard.writeText(message);
  }

  private async ask(question: Omit<Prompt, 'answer'>): Promise<string> {
    const choice = await new Promise<string>((answer) => {
      this.prompts.push({ ...question, answer });
      this.changes.emit();
    });
    this.prompts.shift();
    this.changes.emit();
    return choice;
  }
}

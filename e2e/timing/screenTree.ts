export interface ScreenNode {
  /** The path that the control opens. */
  route: string;
  /** The accessible name of a control on the parent screen. */
  controlName: string | RegExp;
  /** A radio button to select first, because the control is absent without it. */
  optionName?: string;
  children?: ScreenNode[];
}

const TOOL_SCREENS: ScreenNode[] = [
  {
    route: '/tuner',
    controlName: 'Tuner',
    children: [
      { route: '/bass-strings', controlName: /^Strings:/, optionName: 'Bass' },
      { route: '/tuning', controlName: /^Tuning:/ },
    ],
  },
  {
    route: '/generator',
    controlName: 'Generator',
    children: [
      { route: '/generator-frequency', controlName: /Type a frequency/ },
      { route: '/save-tone', controlName: 'Save as favorite' },
    ],
  },
  { route: '/analyzer', controlName: 'Analyzer' },
  {
    route: '/spectrum',
    controlName: 'Spectrum',
    children: [
      {
        route: '/snapshots',
        controlName: 'Snapshots',
        children: [{ route: '/snapshots/snapshot-0', controlName: /^Room 0/ }],
      },
    ],
  },
  { route: '/waterfall', controlName: 'Waterfall' },
  {
    route: '/binaural',
    controlName: 'Binaural',
    children: [
      { route: '/binaural-carrier', controlName: /^Carrier:/ },
      { route: '/volume', controlName: /^Volume:/ },
    ],
  },
  {
    route: '/resequencer',
    controlName: 'Resequencer',
    children: [
      { route: '/resequencer-about', controlName: /^About/ },
      { route: '/personal-frequency', controlName: /^Your Hz:/ },
    ],
  },
  {
    route: '/session',
    controlName: 'Timer',
    children: [
      { route: '/session-length', controlName: /^Length:/ },
      { route: '/session-sound', controlName: /^Sound:/ },
      { route: '/session-bell', controlName: /^Bell:/ },
      { route: '/session-fade', controlName: /^Fade:/ },
    ],
  },
  {
    route: '/breathing',
    controlName: 'Breathing',
    children: [
      { route: '/breathing-pattern', controlName: /^Pattern:/ },
      { route: '/breathing-cycles', controlName: /^Cycles:/ },
    ],
  },
  { route: '/streak', controlName: 'Streak' },
];

const TAB_SCREENS: ScreenNode[] = [
  {
    route: '/tones',
    controlName: 'Tones',
    children: [{ route: '/edit-tone', controlName: /^Rename or delete Bowl 0,/ }],
  },
  {
    route: '/journal',
    controlName: 'Journal',
    children: [
      {
        route: '/journal-entry',
        controlName: /^Evening bath.*Bowl 0,/,
        children: [
          { route: '/journal-tone', controlName: /^Tone:/ },
          { route: '/journal-session', controlName: /^Session:/ },
        ],
      },
    ],
  },
  {
    route: '/community',
    controlName: 'Community',
    children: [
      { route: '/post-actions', controlName: 'Post options' },
      {
        route: '/compose',
        controlName: 'New post',
        children: [{ route: '/attach-tone', controlName: 'Attach a tone' }],
      },
    ],
  },
  {
    route: '/settings',
    controlName: 'Settings',
    children: [
      { route: '/language', controlName: /^Language:/ },
      { route: '/reference-pitch', controlName: /^A4 reference:/ },
      { route: '/note-names', controlName: /^Note names:/ },
      { route: '/display-name', controlName: /^Display name:/ },
      { route: '/blocked-members', controlName: 'Blocked members' },
      { route: '/community-rules', controlName: 'Community rules' },
      {
        route: '/admin',
        controlName: 'Admin dashboard',
        children: [{ route: '/suspended-members', controlName: 'Suspended members' }],
      },
      {
        route: '/privacy',
        controlName: 'Privacy and about',
        children: [{ route: '/licenses', controlName: /licen[sc]es/i }],
      },
    ],
  },
];

/** The screens that a signed-in admin reaches from Home. */
export const HOME_CHILDREN = [...TOOL_SCREENS, ...TAB_SCREENS];

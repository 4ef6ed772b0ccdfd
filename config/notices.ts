// docs/privacy.md gives the same facts in detail. Change both together.
export const PRIVACY_STATEMENT = [
  {
    title: 'Nothing is collected',
    text: 'Lamphide has no accounts, analytics or adverts. Your puppets, scripts, backdrops and takes are kept on this phone.',
  },
  {
    title: 'The camera',
    text: 'Your hand is read on the phone itself. The camera’s picture is never saved or sent, and takes show only the stage.',
  },
  {
    title: 'Rooms',
    text: 'While a room is live, your nickname, the script, its puppets and backdrops, and each puppet’s movements pass through our server to the other members. The server holds them in memory, and forgets them when the room ends.',
  },
  {
    title: 'Backdrops',
    text: 'The premise, the scene prompt and the style are sent through our server to its picture generator, with nothing that says who you are. Our server does not keep the words, and keeps the picture for a few minutes so that your phone can fetch it.',
  },
  {
    title: 'Signing in',
    text: 'Rooms and backdrops use a random pass, with no name or e-mail address. The server keeps a scrambled copy of it for 30 days, and a count of the backdrops it asked for today.',
  },
];

export const LICENCE_NOTICES = [
  'MediaPipe hand models and LiteRT, © Google LLC. Apache License 2.0: apache.org/licenses/LICENSE-2.0',
  'Fraunces, © The Fraunces Project Authors. SIL Open Font License 1.1: openfontlicense.org',
  'Material Design Icons, © Pictogrammers. Apache License 2.0.',
  'Skia, © Google Inc. BSD 3-Clause License.',
  'Clipper2, © Angus Johnson, ported by Jeremy Tribby. Boost Software License 1.0.',
  'React and React Native, © Meta Platforms, Inc.; Expo, © 650 Industries, Inc.; React Native Skia, © Shopify Inc.; Reanimated, Gesture Handler and Screens, © Software Mansion; VisionCamera, © Marc Rousavy. MIT License: opensource.org/license/mit',
];

import { colors } from '@/styles/theme';

const TEXT_ON_GROUNDS = {
  ink: ['paper', 'wash', 'field', 'accent', 'accentSoft', 'dangerSoft', 'onNight'],
  quiet: ['paper', 'wash', 'field', 'accentSoft'],
  accentInk: ['paper', 'wash', 'accentSoft'],
  danger: ['paper', 'wash', 'dangerSoft'],
  paper: ['ink', 'danger'],
  accent: ['night', 'curtain'],
  onNight: ['night', 'nightRaised', 'curtain'],
  onNightQuiet: ['night'],
};

function luminanceOf(hex: string) {
  const [red, green, blue] = hex.match(/\w\w/g)!.map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(...names: string[]) {
  const [darker, lighter] = names.map((name) => luminanceOf(colors[name])).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(TEXT_ON_GROUNDS))(
  '%s text has a contrast of 4.5 on each of its grounds',
  (text, grounds) => {
    expect(grounds.filter((ground) => contrastOf(text, ground) < 4.5)).toEqual([]);
  },
);

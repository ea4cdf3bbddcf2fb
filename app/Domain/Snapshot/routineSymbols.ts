const SYMBOL_NAMES_BY_ICON = new Map(
  Object.entries({
    leaf: 'leaf.fill',
    water: 'drop.fill',
    nutrition: 'carrot.fill',
    restaurant: 'fork.knife',
    medkit: 'cross.case.fill',
    bed: 'bed.double.fill',
    body: 'figure.arms.open',
    walk: 'figure.walk',
    footsteps: 'shoeprints.fill',
    bicycle: 'bicycle',
    barbell: 'dumbbell.fill',
    heart: 'heart.fill',
    book: 'book.fill',
    pencil: 'pencil',
    language: 'character.bubble.fill',
    'musical-notes': 'music.note',
    'color-palette': 'paintpalette.fill',
    'code-slash': 'curlybraces',
    sunny: 'sun.max.fill',
    moon: 'moon.fill',
    home: 'house.fill',
    paw: 'pawprint.fill',
    people: 'person.2.fill',
    wallet: 'creditcard.fill',
    ban: 'nosign',
    cafe: 'cup.and.saucer.fill',
    wine: 'wineglass.fill',
    'fast-food': 'takeoutbag.and.cup.and.straw.fill',
    'phone-portrait': 'iphone',
    'game-controller': 'gamecontroller.fill',
  }),
);

/** Returns the SF Symbols name that corresponds to a routine's Ionicons name. */
export function getRoutineSymbolName(icon: string): string {
  return SYMBOL_NAMES_BY_ICON.get(icon) ?? 'repeat';
}

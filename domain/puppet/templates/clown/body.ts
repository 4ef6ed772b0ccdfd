import {
  at,
  band,
  beads,
  blossoms,
  border,
  circle,
  framed,
  fromPanels,
  garment,
  hips,
  join,
  leaves,
  medallion,
  motif,
  pompom,
  slits,
  standingCollar,
  strands,
  type PartDrawing,
} from '../kit';

const COLLAR_ROD = at(340, 370);
const NECK = at(326, 366);
const WAIST = at(312, 596);

// He stoops, with a round back and a rounder belly.
const JACKET = `M302 370 L348 374 C354 392 372 398 374 426 C376 470 404 520 400 596
  L224 596 C228 566 238 540 236 510 C228 430 232 384 302 370 Z`;
const SASH = 'M238 610 C245 646 276 671 312 671 C348 671 379 646 386 610';
const RUFF =
  'M220 360 L390 360 L390 480 L368 498 L348 476 L328 498 L308 476 L288 498 L268 476 L246 500 L220 478 Z';

// The short pleated apron of a waiter or a woodcutter.
const APRON =
  'M227 616 C218 654 198 682 172 698 C250 756 380 748 456 680 C428 668 406 646 397 616 Z';
const APRON_HEM = 'M174 690 C250 748 380 740 452 673';
const PLEATS = `M228 650 Q216 676 200 690 M244 666 Q236 688 224 703 M262 678 Q257 696 250 712 M284 686 Q282 702 278 718
  M308 689 Q308 704 307 720 M332 687 Q335 702 336 717 M354 679 Q359 696 365 710 M374 665 Q382 686 394 699
  M391 646 Q402 670 422 683`;

const TROUSERS = `M230 626 L394 626 C410 670 472 700 474 760 C476 800 466 850 470 890 L428 908
  C400 876 384 830 384 790 C360 782 336 770 318 756 C326 780 328 804 318 826 C298 866 262 896 228 916
  L192 884 C196 850 212 820 228 798 C196 750 196 680 230 626 Z`;
const TROUSER_FOLDS = `M330 750 Q356 766 382 770 M360 744 Q374 752 388 752 M412 836 Q420 866 436 886 M450 830 Q448 860 454 880
  M222 748 Q226 778 244 798 M236 836 Q216 858 210 878 M276 852 Q252 880 228 894`;
const PATCH = 'M398 760 L456 752 L463 808 L405 816 Z';
const SOCKS = `M198 884 L226 908 C212 924 200 938 196 956 L160 936 C176 922 188 904 198 884 Z
  M432 900 L466 888 C468 912 474 932 484 948 L450 968 C448 944 442 920 432 900 Z`;

// He creeps along on the toes of one foot and the heel of the other.
const SHOES = `M160 926 C172 940 186 946 200 944 C204 964 216 976 234 976 C244 976 250 970 252 962
  C264 980 252 1000 230 1000 L200 1000 C178 988 156 968 144 950 Z
  M444 960 C460 958 474 950 482 938 C500 940 518 932 524 918 C527 910 524 902 520 898
  C544 900 552 928 536 948 C516 972 486 990 458 1000 C448 990 444 976 444 960 Z`;

export function torso(): PartDrawing {
  return fromPanels(COLLAR_ROD, [
    ...garment(
      {
        name: 'Jacket',
        area: join(JACKET, circle(WAIST, 88)),
        dye: 'green',
        cuts: () => [border('coin', 'M246 606 C238 500 386 500 378 606', 30, 33)],
      },
      {
        name: 'Ruff',
        area: RUFF,
        dye: 'yellow',
        edge: 'seam',
        cuts: () => [beads('M240 460 L376 460', 3.6), motif('cloud', at(307, 428), 32)],
      },

      band('Sash', 'black', 'keyFret', 28, SASH),
    ),
    ...medallion('Belly', 'red', 'yellow', WAIST, 46),
    ...standingCollar(NECK, 'red', 1.1),
  ]);
}

export function legs(): PartDrawing {
  return fromPanels(WAIST, [
    {
      name: 'Socks',
      area: SOCKS,
      dye: 'white',
      cuts: () => [
        strands('M192 906 L210 920 M176 928 L194 940', 3, 2.6),
        strands('M444 920 L466 911 M452 948 L474 937', 3, 2.6),
      ],
    },
    {
      name: 'Shoes',
      area: SHOES,
      dye: 'black',
      cuts: () => [motif('cloud', at(190, 968), 26, 40), motif('cloud', at(490, 962), 26, -30)],
    },
    pompom('Shoes', 'green', at(254, 956), 13),
    pompom('Shoes', 'green', at(516, 896), 13),
    { name: 'Trousers', area: TROUSERS, dye: 'red', cuts: () => [slits(TROUSER_FOLDS, 4)] },
    leaves('Flower', 'green', [
      [276, 780, 44, -48],
      [280, 802, 42, 204],
    ]),
    ...blossoms('Flower', 'white', [[284, 790, 22]]),
    ...framed('black', {
      name: 'Patch',
      area: PATCH,
      dye: 'yellow',
      cuts: () => [motif('coin', at(430.5, 784), 30, -8)],
    }),
    band('Ankle ties', 'green', 'beads', 17, 'M188 881 L231 917 M425 908 L473 889'),
    ...garment(
      { name: 'Apron', area: APRON, dye: 'white', cuts: () => [slits(PLEATS, 5)] },
      band('Apron', 'green', 'beads', 16, APRON_HEM),
    ),
    hips(WAIST, 88, 34),
  ]);
}

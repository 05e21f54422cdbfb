import {
  drawText,
  fillBackground,
  fillPath,
  strokePath,
  type Context,
  type Picture,
} from './drawing';
import { drawSignature, portrait } from './person';

export const A4_POINTS = { width: 595, height: 842 };
const CARD_SIZE = { width: 856, height: 540 };
const HEADING_COLOR = '#7c1d2b';

const SUBJECTS = [
  'Hindi',
  'English',
  'Mathematics',
  'Science',
  'Social Science',
  'Computer Studies',
];

function drawPortrait(context: Context, x: number, y: number, width: number): void {
  context.save();
  context.translate(x, y);
  context.scale(width / portrait.width, width / portrait.width);
  portrait.draw(context);
  context.restore();
}

function drawMarksRow(context: Context, cells: (string | number)[], y: number, isBold: boolean) {
  const columnXs = [72, 272, 362, 462];
  cells.forEach((cell, index) =>
    drawText(context, `${cell}`, columnXs[index], y, { size: 13, isBold }),
  );
  strokePath(context, '#55555c', 0.7, `M60 ${y + 13}h475`);
}

export function createMarksheet(classNumber: number): Picture {
  return {
    ...A4_POINTS,
    draw(context) {
      fillBackground(context, this, '#f7f3e6', '#e6e1d2');
      strokePath(context, HEADING_COLOR, 3, 'M28 28h539v786H28z');
      strokePath(context, HEADING_COLOR, 0.8, 'M35 35h525v772H35z');
      const heading = { color: HEADING_COLOR, isBold: true, align: 'center' } as const;
      drawText(context, 'नमूना शिक्षा बोर्ड', 297, 88, { ...heading, size: 24 });
      drawText(context, 'SPECIMEN BOARD OF EDUCATION', 297, 120, { ...heading, size: 21 });
      drawText(context, `Statement of Marks, Class ${classNumber}`, 297, 148, {
        size: 14,
        align: 'center',
      });
      [
        'Name: Sample Candidate',
        'Roll number: 0000000',
        'School: Specimen Public School',
        'यह अंक पत्र केवल एक नमूना है',
      ].forEach((line, index) => drawText(context, line, 60, 204 + index * 27, { size: 14 }));
      drawPortrait(context, 450, 180, 85);

      drawMarksRow(context, ['Subject', 'Theory', 'Practical', 'Total'], 350, true);
      SUBJECTS.forEach((subject, index) => {
        const theory = 58 + ((index * 7 + classNumber) % 21);
        const practical = 16 + (index % 5);
        drawMarksRow(
          context,
          [subject, theory, practical, theory + practical],
          386 + index * 36,
          false,
        );
      });
      strokePath(
        context,
        '#55555c',
        0.7,
        'M60 327h475v252H60zM260 327v252M350 327v252M450 327v252',
      );
      drawText(context, 'Result: PASS', 60, 622, { size: 16, isBold: true });

      strokePath(context, '#5b3fa8', 2, 'M80 720a46 46 0 1 0 92 0 46 46 0 1 0-92 0');
      drawText(context, 'SPECIMEN', 126, 725, { ...heading, size: 14, color: '#5b3fa8' });
      drawText(context, 'Controller of Examinations', 445, 765, { size: 12, align: 'center' });
      context.translate(380, 700);
      context.scale(0.5, 0.5);
      drawSignature(context);
    },
  };
}

function drawCardBase(context: Context): void {
  fillBackground(context, CARD_SIZE, '#eef7fb', '#cfe3f3');
  fillPath(context, '#2b6cb0', 'M0 478h856v62H0z');
  drawText(context, 'SPECIMEN - NOT A REAL DOCUMENT', 428, 519, {
    size: 26,
    color: '#ffffff',
    isBold: true,
    align: 'center',
  });
}

export const cardFront: Picture = {
  ...CARD_SIZE,
  draw(context) {
    drawCardBase(context);
    drawText(context, 'आयकर विभाग', 40, 72, { size: 34, isBold: true });
    drawText(context, 'INCOME TAX DEPARTMENT', 40, 116, { size: 32, isBold: true });
    drawText(context, 'Permanent Account Number Card', 270, 196, { size: 28 });
    drawText(context, 'ABCDE1234F', 270, 250, { size: 42, isBold: true });
    drawText(context, 'Name: SAMPLE CANDIDATE', 270, 330, { size: 28 });
    drawText(context, 'Date of Birth: 01/01/2000', 270, 384, { size: 28 });
    drawPortrait(context, 40, 166, 195);
  },
};

export const cardBack: Picture = {
  ...CARD_SIZE,
  draw(context) {
    drawCardBase(context);
    [
      'यह कार्ड केवल एक नमूना है',
      'If this card is found, please return it to:',
      'Specimen Services Unit',
      '1 Sample Road, Example Nagar 000000',
    ].forEach((line, index) => drawText(context, line, 48, 110 + index * 58, { size: 30 }));
    context.translate(540, 350);
    drawSignature(context);
  },
};

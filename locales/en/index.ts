import { ads } from './ads';
import { batch } from './batch';
import { common } from './common';
import { compress } from './compress';
import { copyText } from './copyText';
import { cropper } from './cropper';
import { errors } from './errors';
import { home } from './home';
import { idCard } from './idCard';
import { kits } from './kits';
import { library } from './library';
import { limit } from './limit';
import { pageGrid } from './pageGrid';
import { pdfMarks } from './pdfMarks';
import { pdfTools } from './pdfTools';
import { photo } from './photo';
import { profiles } from './profiles';
import { progress } from './progress';
import { qrReader } from './qrReader';
import { result } from './result';
import { scan } from './scan';
import { settings } from './settings';
import { shareIntake } from './shareIntake';
import { signaturePad } from './signaturePad';
import { source } from './source';
import { tabs } from './tabs';
import { tools } from './tools';
import { viewer } from './viewer';

export const en = {
  ads,
  batch,
  common,
  compress,
  copyText,
  cropper,
  errors,
  home,
  idCard,
  kits,
  library,
  limit,
  pageGrid,
  pdfMarks,
  pdfTools,
  photo,
  profiles,
  progress,
  qrReader,
  result,
  scan,
  settings,
  shareIntake,
  signaturePad,
  source,
  tabs,
  tools,
  viewer,
};

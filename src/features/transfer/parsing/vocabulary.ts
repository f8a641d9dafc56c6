import type { Language } from '@/shared/i18n/languages';

/** Headers are listed by priority: of two columns for one field, the earlier word wins. */
interface Vocabulary {
  name: string[];
  tempo: string[];
  timeSignature: string[];
  /** Words that divide a list into parts, with or without a number. */
  sections: string[];
  /** Labels of a spreadsheet's last row of sums. */
  totals: string[];
}

/** The words of every language apply to every import, whatever the language of the app. */
export const VOCABULARY: Record<Language, Vocabulary> = {
  en: {
    name: [
      'Song Title',
      'Song Name',
      'Track Name',
      'Track Title',
      'Title',
      'Song',
      'Songs',
      'Tune',
      'Piece',
      'Name',
      'Track',
    ],
    tempo: ['BPM', 'Beats per Minute', 'Tempo', 'Speed'],
    timeSignature: ['Time Signature', 'Time Sig', 'Meter', 'Metre', 'Signature'],
    sections: ['Break', 'Set', 'Set Break', 'Interval', 'Intermission', 'Encore', 'Encores'],
    totals: ['Total', 'Totals', 'Sum'],
  },
  de: {
    name: ['Songtitel', 'Liedtitel', 'Titelname', 'Titel', 'Lied', 'Stück'],
    tempo: ['Schläge pro Minute', 'Geschwindigkeit'],
    timeSignature: ['Taktart', 'Takt'],
    sections: ['Pause', 'Zugabe', 'Zugaben'],
    totals: ['Summe', 'Gesamt'],
  },
  es: {
    name: ['Nombre de la canción', 'Título', 'Canción', 'Tema', 'Nombre'],
    tempo: ['PPM', 'Velocidad'],
    timeSignature: ['Compás', 'Métrica'],
    sections: ['Descanso', 'Pausa', 'Intermedio', 'Bis', 'Bises'],
    totals: ['Suma'],
  },
  fr: {
    name: ['Nom du titre', 'Nom du morceau', 'Titre', 'Morceau', 'Chanson', 'Nom'],
    tempo: ['Battements par minute', 'Vitesse'],
    timeSignature: ['Signature rythmique', 'Chiffrage', 'Mesure'],
    sections: ['Entracte', 'Rappel', 'Rappels'],
    totals: ['Somme'],
  },
  it: {
    name: ['Nome del brano', 'Titolo', 'Brano', 'Canzone', 'Nome'],
    tempo: ['Battiti al minuto', 'Velocità'],
    timeSignature: ['Indicazione di tempo', 'Metro', 'Misura'],
    sections: ['Intervallo'],
    totals: ['Totale'],
  },
  nl: {
    name: ['Nummernaam', 'Liedje', 'Naam', 'Nummer'],
    tempo: ['Slagen per minuut', 'Snelheid'],
    timeSignature: ['Maatsoort', 'Maat'],
    sections: ['Pauze', 'Toegift'],
    totals: ['Totaal'],
  },
  pl: {
    name: ['Nazwa utworu', 'Tytuł', 'Utwór', 'Piosenka', 'Nazwa'],
    tempo: ['Uderzenia na minutę'],
    timeSignature: ['Metrum'],
    sections: ['Przerwa', 'Bisy'],
    totals: ['Razem'],
  },
  pt: {
    name: ['Nome da música', 'Nome da faixa', 'Música', 'Canção', 'Faixa'],
    tempo: ['Andamento', 'Velocidade'],
    timeSignature: ['Fórmula de compasso', 'Compasso'],
    sections: ['Intervalo'],
    totals: ['Soma'],
  },
  tr: {
    name: ['Şarkı adı', 'Parça adı', 'Başlık', 'Şarkı', 'Parça', 'Ad', 'İsim'],
    tempo: ['Hız'],
    timeSignature: ['Ölçü işareti', 'Ölçü sayısı', 'Ölçü'],
    sections: ['Ara', 'Mola'],
    totals: ['Toplam'],
  },
  ru: {
    name: ['Название песни', 'Название трека', 'Название', 'Песня', 'Композиция', 'Трек', 'Имя'],
    tempo: ['Темп', 'Уд/мин'],
    timeSignature: ['Тактовый размер', 'Размер'],
    sections: ['Перерыв', 'Антракт', 'Сет', 'Бис', 'На бис'],
    totals: ['Итого'],
  },
  ja: {
    name: ['曲名', '楽曲名', 'トラック名', 'タイトル', '曲', '名前'],
    tempo: ['テンポ'],
    timeSignature: ['拍子記号', '拍子'],
    sections: ['休憩', 'アンコール'],
    totals: ['合計'],
  },
  ko: {
    name: ['곡명', '곡 제목', '곡 이름', '트랙 이름', '제목', '곡', '노래', '이름'],
    tempo: ['템포', '빠르기'],
    timeSignature: ['박자표', '박자'],
    sections: ['휴식', '앙코르', '앵콜'],
    totals: ['합계'],
  },
  'zh-Hans': {
    name: ['歌曲名称', '歌名', '标题', '歌曲', '曲目', '名称'],
    tempo: ['速度'],
    timeSignature: ['拍号'],
    sections: ['休息', '中场休息', '返场'],
    totals: ['合计', '总计'],
  },
  'zh-Hant': {
    name: ['歌曲名稱', '標題', '名稱'],
    tempo: ['每分鐘拍數'],
    timeSignature: ['拍號'],
    sections: ['中場休息', '安可'],
    totals: ['總計'],
  },
};

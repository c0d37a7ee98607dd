import type {en} from './en';

export const es: typeof en = {
  add: 'Agregar una nota',
  privateNote: 'Nota privada',
  voiceNote: 'Nota de voz',
  onlyTeam: 'Solo la ve tu equipo.',
  voiceHint: 'Habla hasta {{limit}}. Se transcribe como una nota que solo ve tu equipo.',
  record: 'Empezar a grabar',
  recordAgain: 'Grabar de nuevo',
  stop: 'Detener la grabación',
  saveVoice: 'Guardar nota',
  by: 'Nota de {{name}}',
  automatic: {system: 'Nota automática', assistant: 'Nota del asistente de IA'},
  transcribing: 'Transcribiendo…',
  notTranscribed: 'Sin transcribir. {{reason}}',
  transcribeAgain: 'Transcribir de nuevo',
  delete: 'Eliminar nota',
  deleteQuestion: '¿Eliminar esta nota?',
  deleteHint: 'Desaparecerá para todo el equipo.',
  records: {notes: 'Nota'},
  fields: {fromVoice: 'Dictada'},
};

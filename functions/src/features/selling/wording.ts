const en = {
  backInStock: (product: string) =>
    `Good news: ${product} is back in stock. Reply if you would like us to set it aside for you.`,
  slotOffer: (when: string) =>
    `An earlier appointment has opened up: ${when}. It goes to the first person who accepts. Until then, you keep the time that you have.`,
  accept: 'I’ll take it',
  moved: (when: string) => `It is yours. Your appointment is now on ${when}.`,
  taken: (when: string) =>
    `Sorry, the appointment on ${when} is already taken. Nothing has changed for you.`,
};

const es: typeof en = {
  backInStock: product =>
    `Buenas noticias: ya tenemos ${product} otra vez. Responde si quieres que te lo reservemos.`,
  slotOffer: when =>
    `Se liberó una cita más temprana: ${when}. Será para la primera persona que acepte. Mientras tanto, conservas tu horario.`,
  accept: 'La quiero',
  moved: when => `Es tuya. Tu cita ahora es el ${when}.`,
  taken: when => `Lo sentimos, la cita del ${when} ya fue tomada. Nada cambió para ti.`,
};

export const sellingWording = {en, es};

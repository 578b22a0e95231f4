import type { pro as english } from '../en/pro';

export const pro: typeof english = {
  title: 'Glassback Pro',
  offerTitle: 'Quitar anuncios',
  offerText:
    'Un solo pago en Google Play quita los anuncios para siempre. Todas las lecturas, utilidades y pruebas siguen siendo gratis.',
  adBadge: 'Anuncio',
  adText: 'Paga una vez y quita los anuncios',
  buy: 'Comprar Pro',
  buyForPrice: 'Comprar Pro por {{price}}',
  restore: 'Restaurar compra',
  unlocked: 'Pro está activado',
  thanks: 'Gracias por apoyar a Glassback. Ya no hay anuncios.',
  pending:
    'Tu pago está pendiente. Cuando Google Play lo confirme, pulsa Restaurar compra o vuelve a abrir Glassback.',
  cancelled: 'Compra cancelada',
  notOwned: 'Google Play no tiene ninguna compra de Pro completada en esta cuenta.',
  storeUnreachable: 'No se puede conectar con Google Play. Revisa tu conexión y vuelve a intentarlo.',
  purchaseFailed: 'La compra falló',
  restoreFailed: 'No se pudo restaurar la compra',
};

import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  tab: { dashboard: 'Panel', info: 'Información', apps: 'Apps', tools: 'Utilidades' },
  onboarding: {
    title: 'Mira dentro de tu teléfono',
    intro:
      'Casi ninguna lectura necesita permisos. Estos añaden algunas más. Omite los que quieras: podrás darlos luego en Ajustes.',
    skipAll: 'Omitir todos',
    skipRest: 'Omitir el resto',
    done: 'Continuar',
  },
  access: {
    allow: 'Permitir',
    allowed: 'Permitido',
    grant: 'Dar acceso',
    needed: 'Falta un permiso: {{name}}',
    why: {
      overlay: 'El monitor flotante dibuja un panel pequeño sobre otras apps. No puede ver lo que muestran.',
      location:
        'Android solo muestra las redes cercanas a las apps con ubicación precisa, y solo con la ubicación activada. Glassback nunca lee dónde estás.',
      usage: 'Android solo da estas cifras a las apps con acceso al uso. No salen de este teléfono.',
    },
    blocked:
      'Android no lo pedirá aquí. Puedes permitirlo en la página de Glassback de los ajustes del sistema.',
    openSettings: 'Abrir ajustes',
    failed: 'No se pudo pedir el permiso',
  },
  permission: {
    phone: { name: 'Estado del teléfono', unlocks: 'Las tarjetas SIM y el tipo de red móvil' },
    location: {
      name: 'Ubicación',
      unlocks: 'Buscar redes Wi-Fi y ver el nombre de la tuya. Android exige la ubicación precisa.',
    },
    usage: { name: 'Acceso al uso', unlocks: 'El tiempo de pantalla y el uso de datos' },
    overlay: { name: 'Mostrar sobre otras apps', unlocks: 'El monitor flotante' },
    storage: { name: 'Acceso a archivos', unlocks: 'Buscar basura fuera de la caché de Glassback' },
    notifications: { name: 'Notificaciones', unlocks: 'El aviso del monitor flotante y su botón Detener' },
    activity: { name: 'Actividad física', unlocks: 'Los sensores de pasos' },
    body: { name: 'Sensores corporales', unlocks: 'Los sensores cardíacos' },
    microphone: {
      name: 'Micrófono',
      unlocks: 'El nivel de sonido en la prueba del micrófono. No se graba nada.',
    },
    bluetooth: { name: 'Dispositivos cercanos', unlocks: 'Activar el Bluetooth en su prueba' },
  },
  settings: {
    title: 'Ajustes',
    readings: 'Lecturas',
    tempUnit: 'Unidad de temperatura',
    units: { C: 'Celsius (°C)', F: 'Fahrenheit (°F)' },
    refresh: 'Intervalo de actualización',
    seconds_one: '{{count}} segundo',
    seconds_other: '{{count}} segundos',
    appearance: 'Apariencia',
    theme: 'Tema',
    themes: { system: 'Igual que el teléfono', light: 'Claro', dark: 'Oscuro' },
    language: 'Idioma',
    permissions: 'Permisos',
  },
  dashboard: {
    averageOf_one: '{{count}} núcleo activo',
    averageOf_other: 'Media de {{count}} núcleos',
    noTemperature: 'Temperatura no disponible',
    usedOf: '{{used}} de {{total}}',
    freeOf: 'libres de {{total}}',
    receiving: 'Bajada',
    sending: 'Subida {{rate}}',
    fromMaker: '{{count}} del fabricante',
    userApps_one: '{{count}} app de usuario',
    userApps_other: '{{count}} apps de usuario',
  },
};

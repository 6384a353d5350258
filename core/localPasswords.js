/**
 * What a guesser would try first in Paraguay, and zxcvbn's mostly English list lacks. Likeliest
 * first, in lower case, with no accents or spaces.
 */
export const LOCAL_PASSWORDS = `
  contrasena contrasenha contrasenia micontrasena nuevacontrasena contrasenanueva contrasenasegura
  clave miclave clavesecreta clavesegura nuevaclave secreto localplans planeslocales

  paraguay paraguai paraguayo paraguaya vivaparaguay vamosparaguay republicadelparaguay albirroja
  laalbirroja vamosalbirroja asuncion guarani guaranies terere chipa sopaparaguaya mbeju nanduti
  rohayhu rohayhueterei mbaeichapa mbaeteko chera chekuna chemborayhu aguyje jaha

  cerroporteno cerro cerrista azulgrana ciclon elciclon ciclondebarrioobrero lanuevaolla
  clubcerroporteno vamoscerro aguantecerro cerrocampeon olimpia olimpista clubolimpia decano
  eldecano reydecopas franjeado vamosolimpia aguanteolimpia olimpiacampeon libertad clublibertad
  gumarelo luqueno sportivoluqueno soldeamerica nacional chilavert futbol bocajuniors riverplate
  realmadrid barcelona lionelmessi cristianoronaldo

  ciudaddeleste sanlorenzo luque capiata lambare fernandodelamora limpio nemby encarnacion
  marianoroquealonso pedrojuancaballero villaelisa itaugua caaguazu coroneloviedo concepcion
  villarrica caacupe virgendecaacupe sanbernardino aregua ypacarai itaipu altoparana argentina brasil

  teamo tequiero teamomucho tequieromucho teamomiamor teamomama teamoporsiempre teextrano miamor
  amordemivida amoreterno mivida micorazon mifamilia amoamifamilia mishijos mimama mipapa mibebe
  miprincesa princesita estrellita mariposa corazon felicidad esperanza hermosa preciosa

  diosesamor diosesfiel diosesbueno diosesgrande diosteama diosmeama diosesmipastor graciasadios
  jesucristo jesusteama jesusteamo cristovive virgenmaria bendiciones bendecida

  hola holahola holamundo holaquetal holacomoestas bienvenido bienvenida buenosdias administrador
  usuario computadora celular telefono universidad estudiante nomeacuerdo nolose cualquiercosa
  unodostres unodostrescuatro abcdefghijklmnnopqrstuvwxyz asdfghjkln qwertyuiopasdfghjkln

  gonzalez benitez martinez lopez gimenez vera duarte ramirez villalba fernandez rodriguez gomez
  acosta rojas ortiz caceres galeano ayala baez nunez ferreira cabrera mariajose josemaria
  juancarlos joseluis miguelangel
`
  .trim()
  .split(/\s+/);
